import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '../tokens';
import { usePullToRefresh } from '../use-pull-to-refresh';
import { useBottomInset } from './use-bottom-inset';

export function useContentPadding(): ViewStyle {
  const paddingBottom = useBottomInset() + spacing.lg;
  return { paddingLeft: spacing.page, paddingRight: spacing.page, paddingTop: spacing.xs, paddingBottom };
}

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: (() => Promise<unknown>) | undefined;
}

/** The scrolling body of a TabScreen or StackScreen, with the page margin and 12 pt between children. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps): ReactElement {
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
