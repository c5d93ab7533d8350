import type { ListedTruck } from '@fleetbook/domain/fleet/schedule.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryList } from '../../../sync/components/query-list';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { useTrucks } from '../fleet.queries';
import { SetupGuide, useSetupStep } from '../setup-guide';
import { ScheduleLegend, ScheduleStrip } from './schedule-strip';
import { TruckSummary } from './truck-summary';

export function TruckList({ isArchived }: { isArchived: boolean }): ReactElement {
  const trucks = useTrucks(isArchived);
  const setupStep = useSetupStep();
  const firstTruck = isArchived ? undefined : trucks.data?.[0];

  return (
    <QueryList
      query={trucks}
      subject="your trucks"
      header={firstTruck && setupStep && <SetupGuide step={setupStep} truckId={firstTruck.id} />}
      renderItem={(truck) => <TruckCard truck={truck} />}
      empty={
        isArchived ? (
          <EmptyState
            illustration="inbox"
            title="No archived trucks"
            text="Archive a truck that you no longer run, and it is kept here."
          />
        ) : (
          <EmptyState
            illustration="truck"
            title="Add your first truck"
            text="Then add a driver and publish a slot, and shippers can book you."
            action={{ label: 'Add truck', onPress: () => router.push('/trucks/new') }}
          />
        )
      }
    />
  );
}

function TruckCard({ truck }: { truck: ListedTruck }): ReactElement {
  return (
    <Card onPress={() => router.push(`/trucks/${truck.id}`)}>
      <TruckSummary truck={truck} />
      {!truck.archived && (
        <>
          <ScheduleStrip days={truck.days} />
          <ScheduleLegend days={truck.days} />
        </>
      )}
    </Card>
  );
}
