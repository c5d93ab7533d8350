import type { ReactElement } from 'react';

import { QueryList } from '../../sync/components/query-list';
import { TabScreen } from '../../ui/screen/tab-screen';
import { useDeliveries } from '../deliveries/deliveries.queries';
import { AccountButton } from '../navigation/account-button';
import { NoRequests } from './no-requests';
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
