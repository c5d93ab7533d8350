import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '../layout';
import { createStyles } from '../theme';
import { MOTION_DURATION_MS, sizes, spacing } from '../tokens';
import { BackButton } from './back-button';
import { ScreenBanner } from './screen-banner';
import { ScreenFooter } from './screen-footer';
import type { ScreenSlots } from './screen-frame';
import { SheetBackground, SheetGrabber } from './sheet-parts';

const COLLAPSED_HEIGHT = 132;
const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;
const SHEET_ANIMATION = { duration: MOTION_DURATION_MS };

interface MapScreenProps extends Omit<ScreenSlots, 'toolbar'> {
  /** Receives the heights that the header controls and the resting sheet cover. */
  renderMap: (padding: { top: number; bottom: number }) => ReactNode;
  /** The share of the height above the footer that the sheet covers at rest. */
  restingRatio?: number;
  /** A back button unless given. */
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
}

/** A full-bleed map under a draggable sheet. Its child is a MapSheetContent or MapSheetList. */
export function MapScreen({
  renderMap,
  restingRatio = 0.58,
  headerStart = <BackButton variant="floating" />,
  headerEnd,
  banner,
  footer,
  children,
}: MapScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [mapHeight, setMapHeight] = useState(windowHeight);
  const [isCovered, setIsCovered] = useState(false);

  // A screen that is covered by another can report a height of zero.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setIsCovered(layout.height === 0);
    if (layout.height > 0) setMapHeight(layout.height);
  }

  const headerHeight = insets.top + sizes.header + spacing.sm;
  const expandedHeight = Math.max(mapHeight - headerHeight, COLLAPSED_HEIGHT + 2);
  const restingHeight = Math.min(
    Math.max(Math.round(mapHeight * restingRatio), COLLAPSED_HEIGHT + 1),
    expandedHeight - 1,
  );
  const snapPoints = useMemo(
    () => [COLLAPSED_HEIGHT, restingHeight, expandedHeight],
    [restingHeight, expandedHeight],
  );

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea} onLayout={handleLayout}>
        <View style={StyleSheet.absoluteFill}>{renderMap({ top: headerHeight, bottom: restingHeight })}</View>
        <View style={[styles.header, { top: insets.top + 10 }]}>
          <Row style={styles.headerGroup}>{headerStart}</Row>
          <Row style={styles.headerGroup}>{headerEnd}</Row>
        </View>
        <BottomSheet
          // A sheet in a container of zero height collapses, and stays collapsed unless it is mounted again.
          key={String(isCovered)}
          index={RESTING_INDEX}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          animateOnMount={false}
          animationConfigs={SHEET_ANIMATION}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          // By default the sheet is one adjustable element, which hides its content from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <ScreenBanner banner={banner} style={styles.banner} />
          {children}
        </BottomSheet>
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

/** Lets a user who cannot drag resize the sheet. */
function SheetHandle(): ReactElement {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Resize details"
      hitSlop={10}
      onPress={() =>
        snapToIndex(Math.round(animatedIndex.get()) === RESTING_INDEX ? EXPANDED_INDEX : RESTING_INDEX)
      }
    >
      <SheetGrabber />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mapLand },
  mapArea: { flex: 1, overflow: 'hidden' },
  header: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  headerGroup: { flexShrink: 1, minWidth: sizes.touchTarget, pointerEvents: 'box-none' },
  banner: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
}));
