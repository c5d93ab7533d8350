import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapVehicle } from '../../ports/map';
import { Icon } from '../icon';
import { Text } from '../text';
import { createStyles } from '../theme';

const HALO_SIZE = 48;
const LABEL_HEIGHT = 26;

/** The vehicle's position is `anchorY` points below the top of the view, with or without a label. */
export const VEHICLE_MARKER_LAYOUT = { height: HALO_SIZE + LABEL_HEIGHT, anchorY: HALO_SIZE / 2 };

export function VehicleMarkerView({
  heading,
  label,
  isStale,
}: Pick<MapVehicle, 'heading' | 'label' | 'isStale'>): ReactElement {
  const styles = useStyles();
  const hasArrow = heading !== null && !isStale;
  return (
    <View collapsable={false} style={styles.marker}>
      <View style={[styles.halo, !isStale && styles.liveHalo]}>
        <View style={[styles.disc, isStale && styles.staleDisc]}>
          <View style={hasArrow && { transform: [{ rotate: `${heading}deg` }] }}>
            <Icon icon={hasArrow ? Navigation2 : Truck} size={16} tone="onBrand" strokeWidth={2.25} />
          </View>
        </View>
      </View>
      {label !== undefined && (
        <View style={styles.label}>
          <Text
            variant="pill"
            tone={isStale ? 'secondary' : 'primary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // Android draws the marker into a bitmap of this view's size, so the shadows need room inside it.
  marker: { height: VEHICLE_MARKER_LAYOUT.height, alignItems: 'center', paddingHorizontal: spacing.xs },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  liveHalo: { backgroundColor: `${colors.liveMarker}33` },
  disc: {
    width: 34,
    height: 34,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onBrand,
    backgroundColor: colors.liveMarker,
    boxShadow: '0 1px 5px rgba(6, 10, 20, 0.3)',
    alignItems: 'center',
    justifyContent: 'center',
  },
  staleDisc: { backgroundColor: colors.staleMarker },
  label: {
    marginTop: -1,
    height: LABEL_HEIGHT - 3,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: 8,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(6, 10, 20, 0.2)',
  },
}));
