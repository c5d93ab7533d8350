import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLineHeight } from './text';
import { createStyles } from './theme';

interface RailItemProps {
  marker: ReactNode;
  markerWidth: number;
  /** The space under the content, which the connector spans. Zero for the last item. */
  gapAfter: number;
  children: ReactNode;
}

/** One item of a vertical sequence: a marker centred on the first text line, and a connector to the next item. */
export function RailItem({ marker, markerWidth, gapAfter, children }: RailItemProps): ReactElement {
  const styles = useStyles();
  const lineHeight = useLineHeight('bodyStrong');
  const markerInset = (lineHeight - markerWidth) / 2;
  return (
    <View style={styles.item}>
      <View aria-hidden style={[styles.rail, { width: markerWidth, paddingTop: markerInset }]}>
        {marker}
        {gapAfter > 0 && <View style={[styles.connector, { marginBottom: 2 - markerInset }]} />}
      </View>
      <View style={[styles.content, { paddingBottom: gapAfter }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginTop: 2, borderRadius: 1, backgroundColor: colors.divider },
  content: { flex: 1 },
}));
