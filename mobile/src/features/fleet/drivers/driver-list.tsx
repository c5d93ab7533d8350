import type { Driver } from '@fleetbook/domain/fleet/drivers.schemas';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { QueryList } from '../../../sync/components/query-list';
import { useMember } from '../../../sync/use-session';
import { Avatar } from '../../../ui/avatar';
import { EmptyState } from '../../../ui/empty-state';
import { IconBadge } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { RowCard, RowCardSkeleton } from '../../../ui/row-card';
import { useDrivers } from '../fleet.queries';
import { DriverStatusPill } from './driver-status-pill';

export function DriverList({ isArchived }: { isArchived: boolean }): ReactElement {
  const drivers = useDrivers(isArchived);
  const canStartDriving = useMember().driverId === null && !isArchived && drivers.data !== undefined;

  return (
    <QueryList
      query={drivers}
      subject="your drivers"
      skeleton={<RowCardSkeleton />}
      renderItem={(driver) => <DriverCard driver={driver} />}
      footer={canStartDriving && <StartDrivingCard />}
      empty={
        isArchived ? (
          <EmptyState
            illustration="inbox"
            title="No archived drivers"
            text="Archive a driver who has left, and they are kept here."
          />
        ) : (
          <>
            <EmptyState
              illustration="people"
              title="Add your first driver"
              text="You choose a driver each time you accept a request."
              action={{ label: 'Add driver', onPress: () => router.push('/drivers/new') }}
            />
            {canStartDriving && <StartDrivingCard />}
          </>
        )
      }
    />
  );
}

function DriverCard({ driver }: { driver: Driver }): ReactElement {
  return (
    <RowCard>
      <ListRow
        leading={<Avatar name={driver.name} />}
        title={driver.name}
        subtitle={driver.phone || undefined}
        onPress={() => router.push(`/drivers/${driver.id}`)}
      >
        <Row style={{ paddingTop: 6 }}>
          <DriverStatusPill driver={driver} />
        </Row>
      </ListRow>
    </RowCard>
  );
}

function StartDrivingCard(): ReactElement {
  return (
    <RowCard>
      <ListRow
        leading={<IconBadge icon={Navigation} tone="accent" />}
        title="I drive too"
        subtitle="Take jobs yourself with this account"
        onPress={() => router.push('/account/driving')}
      />
    </RowCard>
  );
}
