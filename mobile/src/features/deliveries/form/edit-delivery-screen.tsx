import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { canEditContacts } from '@fleetbook/domain/deliveries/delivery-editing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { useDelivery } from '../deliveries.queries';
import { DeliveryClosedScreen } from '../delivery-closed-screen';
import { ContactsForm } from './contacts-form';
import { EditDraftForm } from './edit-draft-form';

export function EditDeliveryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useDelivery(id)} title="Edit delivery" subject="this delivery">
      {(delivery) => <EditForm delivery={delivery} />}
    </QueryScreen>
  );
}

function EditForm({ delivery }: { delivery: Delivery }): ReactElement {
  if (delivery.status === 'draft') return <EditDraftForm delivery={delivery} />;
  if (canEditContacts(delivery.status)) return <ContactsForm delivery={delivery} />;
  return (
    <DeliveryClosedScreen
      deliveryId={delivery.id}
      screenTitle={`Edit ${delivery.reference}`}
      title="This delivery is closed"
      text="A delivered or cancelled delivery can no longer be changed."
    />
  );
}
