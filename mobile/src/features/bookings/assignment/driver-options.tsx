import type { AssignmentOptions } from '@fleetbook/domain/bookings/bookings.schemas';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { Avatar } from '../../../ui/avatar';
import { EmptyState } from '../../../ui/empty-state';
import { useFormatter } from '../../../ui/format/use-formatter';
import { RadioRow } from '../../../ui/radio-row';
import { Text } from '../../../ui/text';
import { describeAvailability, sortFreeFirst } from './availability';
import { OptionList } from './option-list';

interface DriverOptionsProps {
  drivers: AssignmentOptions['drivers'];
  currentId: string | undefined;
  selectedId: string | undefined;
  onSelect: (driverId: string) => void;
  onAddDriver: () => void;
}

export function DriverOptions({
  drivers,
  currentId,
  selectedId,
  onSelect,
  onAddDriver,
}: DriverOptionsProps): ReactElement {
  const formatter = useFormatter();

  if (drivers.length === 0) {
    return (
      <EmptyState
        illustration="people"
        title="No drivers yet"
        text="Every job needs a driver. Add one, then come back to this job."
        action={{ label: 'Add a driver', icon: UserPlus, onPress: onAddDriver }}
        isCompact
      />
    );
  }

  return (
    <OptionList
      label="Drivers"
      options={sortFreeFirst(drivers)}
      getSearchText={(driver) => driver.name}
      renderOption={(driver) => (
        <RadioRow
          key={driver.id}
          leading={<Avatar name={driver.name} />}
          title={driver.name}
          {...describeAvailability(
            driver,
            driver.id === currentId ? 'Current driver' : 'Free for this job',
            formatter,
          )}
          isSelected={driver.id === selectedId}
          onSelect={() => onSelect(driver.id)}
        >
          {!driver.hasApp && (
            <Text variant="caption" tone="secondary">
              No app · you record the statuses
            </Text>
          )}
        </RadioRow>
      )}
    />
  );
}
