import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '../text';
import { createStyles } from '../theme';

interface PromptSheetProps {
  title: string | undefined;
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet over a backdrop that fills its parent. The caller supplies the modal window and a Cancel button. */
export function PromptSheet({ title, onDismiss, children }: PromptSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, { paddingTop: insets.top }]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]} onAccessibilityEscape={onDismiss}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {title !== undefined && <Heading>{title}</Heading>}
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.page, paddingTop: spacing.xxl, gap: spacing.md },
}));
