import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapStop } from '../../ports/map';
import { createStyles } from '../theme';

export function StopMarkerView({ kind }: Pick<MapStop, 'kind'>): ReactElement {
  const styles = useStyles();
  return <View collapsable={false} style={styles[kind]} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  pickup: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  dropoff: { width: 14, height: 14, borderRadius: 4, backgroundColor: colors.text },
}));
