import { getSignalState, type SignalState } from '@fleetbook/domain/tracking/signal-state';
import type { Vehicle } from '@fleetbook/domain/tracking/vehicles.schemas';
import { router } from 'expo-router';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useMemo, useState } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { OfflineBanner } from '../../../sync/components/offline-banner';
import { hasRefreshError, QueryFallback, RefreshErrorNotice } from '../../../sync/components/query-fallback';
import { useIsOffline } from '../../../sync/use-is-offline';
import { useCompany } from '../../../sync/use-session';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { FloatingPill } from '../../../ui/pill';
import { BackButton } from '../../../ui/screen/back-button';
import { MapScreen } from '../../../ui/screen/map-screen';
import { MapSheetList } from '../../../ui/screen/map-sheet-content';
import { RowListSkeleton } from '../../../ui/skeleton';
import { spacing } from '../../../ui/tokens';
import { useVehicles } from '../tracking.queries';
import { VehicleMap } from './vehicle-map';
import { VehicleRow } from './vehicle-row';

/** One height for the list and for the empty and error states, so that the sheet does not jump. */
const SHEET_RATIO = 0.43;
/** Keeps the labels of the outermost markers visible on a small screen. */
const LABEL_MARGIN = spacing.xl;
const ROW_ORDER: SignalState[] = ['stale', 'notShared', 'noPosition', 'live'];

/** The shipper's Map tab, and the carrier's map of its jobs. */
export function VehicleMapScreen(): ReactElement {
  const { clock } = useDependencies();
  const isCarrier = useCompany().type === 'carrier';
  const isOffline = useIsOffline();
  const query = useVehicles();
  const [fitKey, setFitKey] = useState(0);
  // The order changes only with a fetch, so that a row does not move under the user's finger.
  const vehicles = useMemo(() => sortByAttention(query.data ?? [], clock.now()), [query.data, clock]);
  const hasVehicles = vehicles.length > 0;

  return (
    <MapScreen
      restingRatio={SHEET_RATIO}
      headerStart={
        <>
          {isCarrier && <BackButton variant="floating" />}
          {hasVehicles && <FloatingPill label={`${vehicles.length} on the road`} />}
        </>
      }
      headerEnd={
        hasVehicles && (
          <IconButton
            icon={Scan}
            label="Show all trucks"
            variant="floating"
            onPress={() => setFitKey(fitKey + 1)}
          />
        )
      }
      banner={isOffline && hasVehicles && <OfflineBanner text="Showing the last known positions." />}
      renderMap={({ top, bottom }) => (
        <VehicleMap
          vehicles={vehicles}
          fitKey={fitKey}
          edgePadding={{ top, bottom: bottom + LABEL_MARGIN, left: LABEL_MARGIN, right: LABEL_MARGIN }}
          onVehiclePress={openDelivery}
        />
      )}
    >
      <MapSheetList
        items={vehicles}
        getKey={(vehicle) => vehicle.id}
        renderItem={(vehicle) => <VehicleRow vehicle={vehicle} onPress={openDelivery} />}
        header={query.data && hasRefreshError(query) ? <RefreshErrorNotice query={query} /> : undefined}
        empty={
          query.data ? (
            <NoVehicles isCarrier={isCarrier} />
          ) : (
            <QueryFallback
              query={query}
              subject="the trucks"
              skeleton={<RowListSkeleton count={3} />}
              isCompact
            />
          )
        }
      />
    </MapScreen>
  );
}

function NoVehicles({ isCarrier }: { isCarrier: boolean }): ReactElement {
  return (
    <EmptyState
      isCompact
      illustration="map"
      title="No trucks on the road"
      text="A truck appears here once its driver arrives at the pickup."
      action={{
        label: isCarrier ? 'See jobs' : 'See deliveries',
        variant: 'secondary',
        onPress: () => (isCarrier ? router.dismissTo('/jobs') : router.navigate('/deliveries')),
      }}
    />
  );
}

function openDelivery(deliveryId: string): void {
  router.push(`/deliveries/${deliveryId}`);
}

function sortByAttention(vehicles: readonly Vehicle[], now: Date): Vehicle[] {
  return ROW_ORDER.flatMap((state) =>
    vehicles.filter((vehicle) => getSignalState(vehicle, vehicle.lastPos, now) === state),
  );
}
