import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { createStyles } from './theme';
import { Touchable } from './touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  /** What the button does, for screen readers. */
  label: string;
  onPress: () => void;
  /** `surface` sits on the page, `muted` on a card, `floating` on a map. */
  variant?: 'surface' | 'muted' | 'primary' | 'floating' | 'plain';
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const tone = variant === 'primary' ? 'inverse' : 'primary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isLoading ? <Spinner tone={tone} /> : <Icon icon={icon} size={21} tone={tone} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.text },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  plain: {},
  disabled: { opacity: 0.4 },
}));
