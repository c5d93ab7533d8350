import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '../tokens';
import { ScreenFooter } from './screen-footer';
import { useContentPadding } from './scroll-content';
import { ScrollIntoViewContext, useScrollIntoView } from './scroll-into-view';
import { StackScreen, type StackScreenProps } from './stack-screen';
import { useBottomInset } from './use-bottom-inset';

/** Keeps the rest of the focused input and its error line above the footer. */
const CARET_MARGIN = 48;

/** A StackScreen that scrolls its children, and keeps the footer and the focused field above the keyboard. */
export function FormScreen({ children, footer, ...screenProps }: StackScreenProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView(scrollViewRef, contentRef);
  const contentPadding = useContentPadding();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <StackScreen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={Math.max(0, footerHeight - bottomInset) + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, contentPadding]}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md },
});
