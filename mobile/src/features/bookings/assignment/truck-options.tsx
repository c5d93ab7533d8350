import type { AssignmentOptions } from '@fleetbook/domain/bookings/bookings.schemas';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';

import { useFormatter } from '../../../ui/format/use-formatter';
import { IconBadge } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { RadioRow } from '../../../ui/radio-row';
import { formatTruck } from '../booking-labels';
import { describeAvailability, sortFreeFirst } from './availability';
import { OptionList } from './option-list';

type TruckOption = AssignmentOptions['trucks'][number];

interface TruckOptionsProps {
  trucks: TruckOption[];
  selectedId: string;
  onSelect: (truckId: string) => void;
}

export function TruckOptions({ trucks, selectedId, onSelect }: TruckOptionsProps): ReactElement {
  const formatter = useFormatter();
  return (
    <OptionList
      label="Trucks"
      options={sortFreeFirst(trucks)}
      getSearchText={(truck) => truck.plate}
      renderOption={(truck) => (
        <RadioRow
          key={truck.id}
          leading={<IconBadge icon={Truck} tone="neutral" />}
          title={truck.plate}
          {...describeAvailability(truck, formatTruck(truck, formatter), formatter)}
          isSelected={truck.id === selectedId}
          isDisabled={truck.busyUntil !== null}
          onSelect={() => onSelect(truck.id)}
        />
      )}
    />
  );
}

/** `onChange` is absent when the fleet has no other truck that fits the load. */
export function SelectedTruckRow({
  truck,
  onChange,
}: {
  truck: TruckOption;
  onChange?: () => void;
}): ReactElement {
  const formatter = useFormatter();
  return (
    <ListRow
      leading={<IconBadge icon={Truck} tone="neutral" />}
      title={truck.plate}
      {...describeAvailability(truck, formatTruck(truck, formatter), formatter)}
      value={onChange && 'Change'}
      valueTone="accent"
      hasChevron={false}
      onPress={onChange}
      accessibilityLabel={`Change truck, now ${truck.plate}`}
    />
  );
}
