import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SplitRow } from './layout';
import { RailItem } from './rail-item';
import { Text } from './text';
import { createStyles, type TextTone } from './theme';

const MARKER_SIZE = 10;

interface RouteStop {
  title: string;
  subtitle?: string | undefined;
  /** A time or window at the end of the title's line. */
  trailing?: string | undefined;
  trailingTone?: TextTone;
  /** Shown under the subtitle. */
  content?: ReactNode;
}

/** The ring of a pickup or the square of a drop-off. */
export function StopMarker({ kind }: { kind: 'pickup' | 'dropoff' }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.marker, styles[kind]]} />;
}

export function RouteStops({ pickup, dropoff }: { pickup: RouteStop; dropoff: RouteStop }): ReactElement {
  const gapAfterPickup = pickup.subtitle === undefined && pickup.content === undefined ? 10 : 14;
  return (
    <View>
      <RailItem marker={<StopMarker kind="pickup" />} markerWidth={MARKER_SIZE} gapAfter={gapAfterPickup}>
        <StopText {...pickup} />
      </RailItem>
      <RailItem marker={<StopMarker kind="dropoff" />} markerWidth={MARKER_SIZE} gapAfter={0}>
        <StopText {...dropoff} />
      </RailItem>
    </View>
  );
}

function StopText({
  title,
  subtitle,
  trailing,
  trailingTone = 'secondary',
  content,
}: RouteStop): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SplitRow style={styles.titleLine}>
        <Text variant="bodyStrong">{title}</Text>
        {trailing !== undefined && (
          <Text variant="caption" tone={trailingTone} tabular>
            {trailing}
          </Text>
        )}
      </SplitRow>
      {subtitle !== undefined && (
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      )}
      {content}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  pickup: { borderWidth: 2, borderColor: colors.text, borderRadius: MARKER_SIZE / 2 },
  dropoff: { borderRadius: 2, backgroundColor: colors.text },
  titleLine: { rowGap: 0 },
}));
