import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { ImportExportButton } from '../exports/export-buttons';
import { type DeliveryFilter, DeliveryListScreen } from './delivery-list-screen';

const FILTERS = [
  {
    group: 'active',
    label: 'Active',
    emptyTitle: 'No active deliveries',
    emptyText: 'Book a truck for a draft or a new delivery, and follow it here.',
  },
  {
    group: 'draft',
    label: 'Drafts',
    emptyTitle: 'No drafts',
    emptyText: 'Deliveries that still need a truck are kept here.',
  },
  {
    group: 'delivered',
    label: 'Delivered',
    emptyTitle: 'Nothing delivered yet',
    emptyText: 'Finished deliveries are kept here with their proof.',
  },
  {
    group: 'cancelled',
    label: 'Cancelled',
    emptyTitle: 'Nothing cancelled',
    emptyText: 'Cancelled deliveries are kept here.',
  },
] as const satisfies DeliveryFilter[];

const NEW_DELIVERY_ACTION = {
  label: 'New delivery',
  icon: Plus,
  onPress: () => router.push('/deliveries/new'),
};

export function DeliveriesScreen(): ReactElement {
  return (
    <DeliveryListScreen
      title="Deliveries"
      filters={FILTERS}
      searchPlaceholder="Reference, order, town or carrier"
      actions={
        <>
          <ImportExportButton />
          <IconButton variant="primary" {...NEW_DELIVERY_ACTION} label="Add delivery" />
        </>
      }
      emptyAccount={
        <EmptyState
          illustration="truck"
          title="No deliveries yet"
          text="Say what goes where, compare prices and book a truck."
          action={NEW_DELIVERY_ACTION}
        />
      }
    />
  );
}
