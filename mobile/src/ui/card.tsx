import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** `muted` is for a card on a sheet or on another card. */
  variant?: 'surface' | 'muted';
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  /** By default a screen reader reads all the text of a pressable card. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'surface',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  if (onPress === undefined) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  surface: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  muted: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
