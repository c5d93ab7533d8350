import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme, type TextTone } from './theme';

interface SpinnerProps {
  tone?: TextTone;
  /** Omit it inside a control that already reports `aria-busy`. */
  label?: string;
}

export function Spinner({ tone = 'secondary', label }: SpinnerProps): ReactElement {
  const color = useTheme().textColors[tone];
  // ActivityIndicator does not translate `aria-label` for the native control.
  return (
    <ActivityIndicator
      color={color}
      accessible={label !== undefined}
      accessibilityLabel={label}
      aria-hidden={label === undefined}
    />
  );
}
