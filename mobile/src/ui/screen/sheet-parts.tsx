import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';

export function SheetGrabber(): ReactElement {
  const styles = useSheetStyles();
  return <View style={styles.grabber} />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useSheetStyles();
  return <View style={[style, styles.surface]} />;
}

export const useSheetStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
}));
