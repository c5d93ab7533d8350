import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryList } from '../../sync/components/query-list';
import { EmptyState } from '../../ui/empty-state';
import { TabScreen } from '../../ui/screen/tab-screen';
import { useDeliveries } from '../deliveries/deliveries.queries';
import { useDeliveryCounts } from '../deliveries/use-delivery-counts';
import { AccountButton } from '../navigation/account-button';
import { RequestCard } from './request-card';
import { useBookingSheet } from './use-booking-sheet';

export function RequestsScreen(): ReactElement {
  const requests = useDeliveries({ group: 'requested' });
  const { sheet, openSheet } = useBookingSheet();

  return (
    <TabScreen title="Requests" actions={<AccountButton />}>
      <QueryList
        query={requests}
        subject="your requests"
        estimatedItemHeight={270}
        renderItem={(delivery) => <RequestCard delivery={delivery} openSheet={openSheet} />}
        empty={<NoRequests />}
      />
      {sheet}
    </TabScreen>
  );
}

function NoRequests(): ReactElement {
  const counts = useDeliveryCounts();

  if (counts && counts.unfinished + counts.delivered > 0) {
    return (
      <EmptyState
        illustration="inbox"
        title="All caught up"
        text="New requests for your trucks appear here as they come in."
        action={{ label: 'View jobs', variant: 'secondary', onPress: () => router.navigate('/jobs') }}
      />
    );
  }
  return (
    <EmptyState
      illustration="inbox"
      title="No requests yet"
      text="Shippers can book you once you have a truck and have published when it is free."
      action={{ label: 'Go to Fleet', onPress: () => router.navigate('/fleet') }}
    />
  );
}
