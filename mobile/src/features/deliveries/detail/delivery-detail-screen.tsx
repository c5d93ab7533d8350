import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { useCompany } from '../../../sync/use-session';
import { useDelivery } from '../deliveries.queries';
import { CarrierDetail } from './carrier-detail';
import { ShipperDetail } from './shipper-detail';

export function DeliveryDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDelivery(id);

  return useCompany().type === 'carrier' ? (
    <QueryScreen query={query} title="Job" subject="this job">
      {(delivery) => <CarrierDetail delivery={delivery} />}
    </QueryScreen>
  ) : (
    <QueryScreen query={query} title="Delivery" subject="this delivery">
      {(delivery) => <ShipperDetail delivery={delivery} />}
    </QueryScreen>
  );
}
