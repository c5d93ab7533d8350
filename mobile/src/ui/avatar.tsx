import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createStyles } from './theme';
import { Touchable } from './touchable';

interface AvatarProps {
  name: string;
  size?: 'medium' | 'large';
  /** `surface` is for an avatar on the page or on a muted card. */
  variant?: 'muted' | 'surface';
}

/** Returns the first letters of the first two words. */
function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .filter((word) => word !== '&')
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 'medium', variant = 'muted' }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[size], styles[variant]]}>
      <Text variant={size === 'large' ? 'heading' : 'captionStrong'} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

interface AvatarButtonProps {
  name: string;
  /** What the button opens, for screen readers. */
  label: string;
  onPress: () => void;
}

export function AvatarButton({ name, label, onPress }: AvatarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <Avatar name={name} variant="surface" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  medium: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: 64, height: 64 },
  muted: { backgroundColor: colors.surfaceMuted },
  surface: { backgroundColor: colors.surface },
}));
