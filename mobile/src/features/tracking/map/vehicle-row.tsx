import type { Vehicle } from '@fleetbook/domain/tracking/vehicles.schemas';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Truck from 'lucide-react-native/icons/truck';
import { memo, type ReactElement } from 'react';

import { formatTimeAgo } from '../../../ui/format/durations';
import { IconBadge } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { formatRoute } from '../../deliveries/delivery-labels';
import { MISSING_SIGNAL_TEXTS } from '../signal-text';
import { useArrivalEstimate } from '../use-arrival-estimate';
import { useSignal } from '../use-signal';

interface VehicleRowProps {
  vehicle: Vehicle;
  onPress: (deliveryId: string) => void;
}

export const VehicleRow = memo(function VehicleRow({ vehicle, onPress }: VehicleRowProps): ReactElement {
  const { state, position, now } = useSignal(vehicle);
  const estimate = useArrivalEstimate(vehicle);
  const isSignalMissing = state === 'noPosition' || state === 'notShared';

  return (
    <ListRow
      leading={
        <IconBadge
          icon={isSignalMissing ? MapPinOff : Truck}
          tone={state === 'live' ? 'accent' : 'neutral'}
        />
      }
      title={formatRoute(vehicle)}
      subtitle={`${vehicle.reference} · ${describeProgress(vehicle, estimate?.time)}`}
      value={position === null ? undefined : formatTimeAgo(position.at, now)}
      valueTone={state === 'live' ? 'secondary' : 'warning'}
      hasChevron={false}
      onPress={() => onPress(vehicle.id)}
    >
      {estimate?.time !== undefined && (
        <Text variant="captionStrong" tone={estimate.punctuality.tone}>
          {estimate.punctuality.text}
        </Text>
      )}
      {isSignalMissing && (
        <Text variant="captionStrong" tone={state === 'notShared' ? 'warning' : 'secondary'}>
          {MISSING_SIGNAL_TEXTS[state]}
        </Text>
      )}
    </ListRow>
  );
});

function describeProgress({ status }: Vehicle, arrivalTime: string | undefined): string {
  if (status === 'atDropoff') return 'At drop-off';
  if (arrivalTime === undefined) return 'No estimate yet';
  return status === 'atPickup' ? `At pickup · ETA ${arrivalTime}` : `ETA ${arrivalTime}`;
}
