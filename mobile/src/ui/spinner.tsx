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
  return <ActivityIndicator color={color} aria-label={label} aria-hidden={label === undefined} />;
}
