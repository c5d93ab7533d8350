import type { Delivery, RepeatInput } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';

import { getErrorMessage } from '../../../sync/describe-error';
import { useClientId } from '../../../sync/use-client-id';
import { useFormatter } from '../../../ui/format/use-formatter';
import { useToast } from '../../../ui/toast';
import { useDeliveryMutation } from '../deliveries.queries';
import { repeatDelivery } from '../reuse.api';
import type { DeliveryAction } from './actions';

/** Creates the next week's draft and opens its offers. */
export function useRepeatAction(delivery: Delivery): DeliveryAction {
  const toast = useToast();
  const formatter = useFormatter();
  const { id, renewId } = useClientId();
  const mutation = useDeliveryMutation((client, input: RepeatInput) =>
    repeatDelivery(client, delivery.id, input),
  );

  function openOffers({ reference, pickup }: Delivery): void {
    renewId();
    toast.showSuccess(
      `Draft ${reference} saved for ${formatter.formatDay(pickup.windowStart, pickup.timeZone)}`,
    );
    router.push(`/deliveries/${id}/capacity`);
  }

  return {
    label: 'Repeat delivery',
    description: 'A new draft on the same weekday',
    icon: Repeat,
    isPending: mutation.isPending,
    run: () =>
      mutation.mutate(
        { id },
        { onSuccess: openOffers, onError: (error) => toast.showError(getErrorMessage(error)) },
      ),
  };
}
