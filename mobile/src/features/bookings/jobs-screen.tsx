import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { type DeliveryFilter, DeliveryListScreen } from '../deliveries/delivery-list-screen';
import { useDeliveryCounts } from '../deliveries/use-delivery-counts';
import { ExportJobsRow } from '../exports/export-buttons';
import { AccountButton } from '../navigation/account-button';

const FILTERS = [
  {
    group: 'unfinished',
    label: 'Active',
    emptyTitle: 'No active jobs',
    emptyText: 'A request that you accept stays here until it is delivered.',
  },
  {
    group: 'upcoming',
    label: 'Upcoming',
    emptyTitle: 'No upcoming jobs',
    emptyText: 'Accepted jobs are here until the driver arrives at the pickup.',
  },
  {
    group: 'onTheRoad',
    label: 'On the road',
    emptyTitle: 'No trucks on the road',
    emptyText: 'A job is here from the arrival at pickup until it is delivered.',
  },
  {
    group: 'delivered',
    label: 'Delivered',
    emptyTitle: 'Nothing delivered yet',
    emptyText: 'Finished jobs are kept here with their proof, ready to invoice.',
    header: <ExportJobsRow />,
  },
  {
    group: 'cancelled',
    label: 'Cancelled',
    emptyTitle: 'Nothing cancelled',
    emptyText: 'Jobs that were cancelled or not delivered are kept here.',
  },
] as const satisfies DeliveryFilter[];

const WITHOUT_DRIVER_FILTER: DeliveryFilter = {
  group: 'withoutDriver',
  label: 'Need a driver',
  emptyTitle: 'Every job has a driver',
  emptyText: 'A job is here when its driver has left your company.',
};

export function JobsScreen(): ReactElement {
  const needsDriver = Boolean(useDeliveryCounts()?.withoutDriver);
  const [activeFilter, ...otherFilters] = FILTERS;

  return (
    <DeliveryListScreen
      title="Jobs"
      filters={needsDriver ? [activeFilter, WITHOUT_DRIVER_FILTER, ...otherFilters] : FILTERS}
      searchPlaceholder="Reference, order, town or shipper"
      actions={
        <>
          <IconButton icon={MapIcon} label="Map of your trucks" onPress={() => router.push('/jobs/map')} />
          <AccountButton />
        </>
      }
      emptyAccount={
        <EmptyState
          illustration="truck"
          title="No jobs yet"
          text="Accept a request, and follow the job here until it is delivered."
          action={{ label: 'View requests', onPress: () => router.navigate('/requests') }}
        />
      }
    />
  );
}
