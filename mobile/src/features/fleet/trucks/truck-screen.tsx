import type { ListedTruck, TruckDetail } from '@fleetbook/domain/fleet/schedule.schemas';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { useSync } from '../../../sync/sync-provider';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { Notice } from '../../../ui/notice';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { ArchiveButton, RestoreButton } from '../archive-button';
import { useUpdateTruck } from '../fleet.mutations';
import { useListedTruck, useTruck } from '../fleet.queries';
import { SlotList } from '../slots/slot-list';
import { TruckJobs, TruckCalendar } from './truck-schedule';
import { TruckSummary } from './truck-summary';

export function TruckScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useTruck(id);
  const listedTruck = useListedTruck(id);
  return (
    <QueryScreen query={{ data: data ?? listedTruck, error, refetch }} title="Truck" subject="this truck">
      {(truck) => <TruckOverview truck={truck} />}
    </QueryScreen>
  );
}

function TruckOverview({ truck }: { truck: TruckDetail | ListedTruck }): ReactNode {
  const { refetchResources } = useSync();
  const archiveProps = { record: 'truck', name: truck.plate, update: useUpdateTruck(truck.id) } as const;

  return (
    <StackScreen
      title="Truck"
      action={
        <IconButton
          icon={Pencil}
          label="Edit truck"
          onPress={() => router.push(`/trucks/${truck.id}/edit`)}
        />
      }
      footer={
        truck.archived ? (
          <RestoreButton {...archiveProps} />
        ) : (
          <Button label="Add slot" onPress={() => router.push(`/trucks/${truck.id}/new-slot`)} />
        )
      }
    >
      <ScrollContent onRefresh={() => refetchResources(['trucks', 'slots'])}>
        <Card>
          <TruckSummary truck={truck} />
          {!truck.archived && <TruckCalendar days={truck.days} />}
        </Card>
        {truck.archived ? (
          <Notice
            tone="info"
            title="Shippers cannot book this truck"
            text="Restore it, then publish its slots again."
          />
        ) : (
          <>
            {'jobs' in truck && <TruckJobs jobs={truck.jobs} />}
            <SlotList truckId={truck.id} />
            <ArchiveButton
              {...archiveProps}
              consequences="Its slots are unpublished and its open requests are declined."
            />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
