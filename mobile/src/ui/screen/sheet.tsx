import X from 'lucide-react-native/icons/x';
import { use, useEffect, useImperativeHandle, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../icon-button';
import { Column, Row } from '../layout';
import { Heading, Text } from '../text';
import { createStyles } from '../theme';
import { MOTION_DURATION_MS, spacing } from '../tokens';
import { SheetGrabber, useSheetStyles } from './sheet-parts';
import { SheetScrollView } from './sheet-scroll-view';
import { SheetWindow, SheetWindowContext } from './sheet-window';

const DISMISS_DISTANCE = 96;
const SLIDE_ANIMATION = { duration: MOTION_DURATION_MS };

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a drag down and Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string | undefined;
  /** Fixed under the title, such as a SearchField. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Keeps the full height while the content changes, as search results do. */
  isFullHeight?: boolean;
  /** Set it to false when the child is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A modal sheet. Its children are mounted only while it is open, and keep the caller's React context. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactNode {
  const hasWindow = use(SheetWindowContext) !== null;
  const overlay = <SheetOverlay {...panelProps} />;
  return hasWindow ? (
    isOpen && overlay
  ) : (
    <SheetWindow isOpen={isOpen} label={panelProps.title}>
      {overlay}
    </SheetWindow>
  );
}

function SheetOverlay(panelProps: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useImperativeHandle(use(SheetWindowContext), () => panelProps.onClose);

  return (
    // A Sheet among the children opens its own window.
    <SheetWindowContext value={null}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.keyboardArea, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={panelProps.onClose}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </SheetWindowContext>
  );
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  toolbar,
  footer,
  isFullHeight = false,
  isScrollable = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const sheetStyles = useSheetStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_ANIMATION)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offsetY.set(withTiming(0, SLIDE_ANIMATION));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        sheetStyles.surface,
        styles.panel,
        isFullHeight && styles.fullHeight,
        { paddingBottom },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetGrabber />
          <Row align="flex-start" style={styles.header}>
            <Column fill gap="none">
              <Heading>{title}</Heading>
              {subtitle !== undefined && (
                <Text variant="caption" tone="secondary">
                  {subtitle}
                </Text>
              )}
            </Column>
            <View style={styles.closeButton}>
              <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
            </View>
          </Row>
        </View>
      </GestureDetector>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1 },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  closeButton: { marginVertical: -spacing.sm, marginRight: -10 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
}));
