import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { useDeliveryCounts } from '../deliveries/use-delivery-counts';
import { useCurrentSlots, useTrucks } from '../fleet/fleet.queries';

/** The empty Requests tab. It says whether shippers can find the company, and leads to what is missing. */
export function NoRequests(): ReactElement {
  const counts = useDeliveryCounts();
  const hasNoTruck = useTrucks(false).data?.length === 0;
  const hasNoSlot = useCurrentSlots({ published: true, limit: 1 }).data?.length === 0;
  const hasJobs = counts !== undefined && counts.unfinished + counts.delivered > 0;
  const title = hasJobs ? 'All caught up' : 'No requests yet';

  if (hasNoTruck) {
    return (
      <EmptyState
        illustration="truck"
        title={title}
        text="Add a truck and say when it is free. Shippers nearby can then book it."
        action={{ label: 'Add truck', onPress: openTruckForm }}
      />
    );
  }
  if (hasNoSlot) {
    return (
      <EmptyState
        illustration="map"
        title={title}
        text="None of your trucks is on offer. Publish a slot, so that shippers can find you."
        action={{ label: 'Go to Fleet', onPress: () => router.navigate('/fleet') }}
      />
    );
  }
  return (
    <EmptyState
      illustration="inbox"
      title={title}
      text="New requests for your trucks appear here as they come in."
      action={
        hasJobs
          ? { label: 'View jobs', variant: 'secondary', onPress: () => router.navigate('/jobs') }
          : undefined
      }
    />
  );
}

/** Opens the form over Fleet, whose guide continues the setup once the truck is saved. */
function openTruckForm(): void {
  router.navigate('/fleet');
  router.push('/trucks/new');
}
