import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { FilterChips } from '../../ui/chips';
import { IconButton } from '../../ui/icon-button';
import { TabScreen } from '../../ui/screen/tab-screen';
import { AccountButton } from '../navigation/account-button';
import { DriverList } from './drivers/driver-list';
import { TruckList } from './trucks/truck-list';

const LISTS = [
  { value: 'trucks', label: 'Trucks', record: 'truck', isArchived: false },
  { value: 'drivers', label: 'Drivers', record: 'driver', isArchived: false },
  { value: 'archivedTrucks', label: 'Archived trucks', record: 'truck', isArchived: true },
  { value: 'archivedDrivers', label: 'Archived drivers', record: 'driver', isArchived: true },
] as const;

/** The route parameter `list` selects the list. */
export function FleetScreen(): ReactElement {
  const params = useLocalSearchParams<{ list?: string }>();
  const { value, record, isArchived } = LISTS.find((list) => list.value === params.list) ?? LISTS[0];
  const List = record === 'truck' ? TruckList : DriverList;

  return (
    <TabScreen
      title="Fleet"
      actions={
        <>
          <IconButton
            icon={Plus}
            variant="primary"
            label={`New ${record}`}
            onPress={() => router.push(`/${record}s/new`)}
          />
          <AccountButton />
        </>
      }
      toolbar={
        <FilterChips
          label="Show"
          options={LISTS}
          value={value}
          onChange={(list) => router.setParams({ list })}
        />
      }
    >
      <List key={value} isArchived={isArchived} />
    </TabScreen>
  );
}
