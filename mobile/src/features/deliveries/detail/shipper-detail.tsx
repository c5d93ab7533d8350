import { hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { canEditContacts } from '@fleetbook/domain/deliveries/delivery-editing';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';

import { useOfflineReason } from '../../../sync/use-is-offline';
import { Button, ButtonRow } from '../../../ui/button';
import { useFormatter } from '../../../ui/format/use-formatter';
import { useNow } from '../../../ui/format/use-now';
import { CounterOfferButtons } from '../../bookings/counter-offer-buttons';
import { useDeleteDraft } from '../use-delete-draft';
import { useNextDraft } from '../use-next-draft';
import type { DeliveryAction } from './actions';
import { DetailLayout, REFRESH_INTERVAL_MS } from './detail-layout';
import { useCancelBookingAction, useCancelDeliveryAction } from './use-cancel-actions';
import { useRepeatAction } from './use-repeat-action';

export function ShipperDetail({ delivery }: { delivery: Delivery }): ReactElement {
  const now = useNow(REFRESH_INTERVAL_MS);
  const offlineReason = useOfflineReason('make changes');
  const cancelBooking = useCancelBookingAction(delivery);
  const cancelDelivery = useCancelDeliveryAction(delivery);
  const repeat = useRepeatAction(delivery);
  const nextDraft = useNextDraft(delivery, now);
  const formatter = useFormatter();
  const { deleteDraft, isDeleting } = useDeleteDraft(delivery);

  const { id, status, booking } = delivery;
  const hasPickupEnded = hasWindowEnded(delivery.pickup, now);
  const isOverdue = booking?.state === 'pending' && new Date(booking.respondBy) <= now;
  const openEditor = (): void => router.push(`/deliveries/${id}/edit`);
  const openCapacity = (): void => router.push(`/deliveries/${id}/capacity`);

  function listActions(): DeliveryAction[] {
    if (!canEditContacts(status)) return [];
    if (status === 'draft') {
      const run = (): void => void deleteDraft();
      return [
        repeat,
        cancelDelivery,
        { label: 'Delete draft', icon: Trash, isDestructive: true, isPending: isDeleting, run },
      ];
    }
    const editContacts = { label: 'Edit contacts and notes', icon: Pencil, run: openEditor };
    return cancelBooking
      ? [repeat, editContacts, cancelBooking, cancelDelivery]
      : [repeat, editContacts, cancelDelivery];
  }

  function renderFooter(): ReactNode {
    if (status === 'draft') {
      return hasPickupEnded ? (
        <Button label="Choose a new pickup time" onPress={openEditor} />
      ) : (
        <ButtonRow>
          <Button label="Edit" variant="secondary" onPress={openEditor} />
          <Button label="Find capacity" onPress={openCapacity} />
        </ButtonRow>
      );
    }
    if (!canEditContacts(status)) {
      return (
        <Button
          label={repeat.label}
          icon={repeat.icon}
          variant="secondary"
          isLoading={repeat.isPending}
          disabledReason={offlineReason}
          onPress={repeat.run}
        />
      );
    }
    if (booking?.quote?.counterPrice) {
      const price = formatter.formatMoney(booking.quote.counterPrice, booking.quote.currency);
      return <CounterOfferButtons bookingId={booking.id} price={price} hasPickupEnded={hasPickupEnded} />;
    }
    if (!isOverdue && nextDraft) {
      return (
        <Button
          label="Book next draft"
          onPress={() => router.replace(`/deliveries/${nextDraft.id}/capacity`)}
        />
      );
    }
    if (!isOverdue || !cancelBooking) return null;

    const isDisabled = offlineReason !== undefined;
    return (
      <ButtonRow disabledReason={offlineReason}>
        <Button
          label="Withdraw"
          variant={hasPickupEnded ? 'primary' : 'secondary'}
          isLoading={cancelBooking.isPending}
          isDisabled={isDisabled}
          onPress={cancelBooking.run}
        />
        {!hasPickupEnded && <Button label="Find capacity" isDisabled={isDisabled} onPress={openCapacity} />}
      </ButtonRow>
    );
  }

  return <DetailLayout delivery={delivery} now={now} actions={listActions()} footer={renderFooter()} />;
}
