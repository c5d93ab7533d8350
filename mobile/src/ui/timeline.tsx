import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { SplitRow } from './layout';
import { RailItem } from './rail-item';
import { Text } from './text';
import { createStyles } from './theme';

const MARKER_SIZE = 18;

export interface TimelineItem {
  key: string;
  title: string;
  subtitle?: string | undefined;
  time?: string | undefined;
  state: 'done' | 'current' | 'upcoming' | 'failed';
  /** Shown under the subtitle. */
  content?: ReactNode;
}

export function Timeline({ items }: { items: readonly TimelineItem[] }): ReactElement {
  return (
    <View role="list">
      {items.map((item, index) => (
        <View key={item.key} role="listitem">
          <RailItem
            marker={<TimelineMarker state={item.state} />}
            markerWidth={MARKER_SIZE}
            gapAfter={index < items.length - 1 ? 14 : 0}
          >
            <SplitRow>
              <Text variant="bodyMedium" tone={item.state === 'upcoming' ? 'secondary' : 'primary'}>
                {item.title}
              </Text>
              {item.time !== undefined && (
                <Text variant="caption" tone="secondary" tabular>
                  {item.time}
                </Text>
              )}
            </SplitRow>
            {item.subtitle !== undefined && (
              <Text variant="caption" tone="secondary">
                {item.subtitle}
              </Text>
            )}
            {item.content}
          </RailItem>
        </View>
      ))}
    </View>
  );
}

function TimelineMarker({ state }: Pick<TimelineItem, 'state'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[state]]}>
      {state === 'done' && <Icon icon={Check} size={11} strokeWidth={4} tone="inverse" />}
      {state === 'failed' && <Icon icon={X} size={11} strokeWidth={4} tone="inverse" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.text },
  current: { borderWidth: 5, borderColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.inputBorder },
  failed: { backgroundColor: colors.danger },
}));
