import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { getNextDriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { QueryScreen } from '../../sync/components/query-screen';
import { useDelivery } from '../deliveries/deliveries.queries';
import { DeliveryClosedScreen } from '../deliveries/delivery-closed-screen';
import { RecordStatusForm } from './record-status-form';

const TITLE = 'Record status';

/** The office records the next status for a driver who has no app or no working phone. */
export function RecordStatusScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useDelivery(id)} title={TITLE} subject="this job">
      {(delivery) => <NextStatus delivery={delivery} />}
    </QueryScreen>
  );
}

function NextStatus({ delivery }: { delivery: Delivery }): ReactElement {
  // Fixed on opening: if the driver records this status meanwhile, the button must not record the one after it.
  const [status] = useState(getNextDriverStatus(delivery.status));

  if (status === undefined) {
    return (
      <DeliveryClosedScreen
        deliveryId={delivery.id}
        screenTitle={TITLE}
        title="No status to record"
        text="You can record statuses while the job has a driver and is not finished."
      />
    );
  }
  return <RecordStatusForm title={TITLE} delivery={delivery} status={status} />;
}
