import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './card';
import { Column, Row } from './layout';
import { useTheme } from './theme';
import { sizes, spacing } from './tokens';

const PULSE_DURATION_MS = 900;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height = 14, radius = 8 }: SkeletonBlockProps): ReactElement {
  const { colors, scheme } = useTheme();
  const backgroundColor = scheme === 'light' ? colors.divider : colors.surfaceMuted;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

/** Pulses its blocks together and presents them to screen readers as one "Loading" element. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(0.6);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // With Reduce Motion, Reanimated does not repeat the animation.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function CardListSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ gap: 15 }}>
          <Row justify="space-between">
            <SkeletonBlock width={88} height={24} />
            <SkeletonBlock width={48} />
          </Row>
          <Row justify="space-between">
            <SkeletonBlock width="40%" height={16} />
            <SkeletonBlock width="26%" />
          </Row>
          <Row justify="space-between">
            <SkeletonBlock width="32%" height={16} />
            <SkeletonBlock width="21%" />
          </Row>
          <SkeletonBlock width="62%" />
        </Card>
      ))}
    </Skeleton>
  );
}

function RowBlocks({ count }: { count: number }): ReactElement {
  return (
    <Column gap="lg">
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock
            width={sizes.touchTarget}
            height={sizes.touchTarget}
            radius={sizes.touchTarget / 2}
          />
          <Column fill gap="sm">
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="38%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** Rows with an avatar. It has no background: put it in a Card or a sheet. */
export function RowListSkeleton({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      <RowBlocks count={count} />
    </Skeleton>
  );
}

/** A pill, a title and rows. It has no background: put it in a Card or a sheet. */
export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={88} height={26} radius={13} />
      <SkeletonBlock width="58%" height={32} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock height={68} radius={14} />
      <RowBlocks count={3} />
    </Skeleton>
  );
}
