import { getConfirmationFilename } from '@fleetbook/domain/bookings/booking-rules';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import Download from 'lucide-react-native/icons/download';

import { useApiClient } from '../../../sync/sync-provider';
import { useSharePdf } from '../../../sync/use-share-pdf';
import { getConfirmationUrl } from '../../bookings/bookings.api';
import type { DeliveryAction } from './actions';

export function useConfirmationAction({ booking, reference }: Delivery): DeliveryAction | undefined {
  const client = useApiClient();
  const download = useSharePdf();
  if (booking?.state !== 'accepted') return undefined;

  return {
    label: 'Download confirmation',
    description: 'A PDF with the agreed terms',
    icon: Download,
    isPending: download.isPending,
    run: () =>
      download.mutate({
        url: getConfirmationUrl(client, booking.id),
        fileName: getConfirmationFilename(reference),
      }),
  };
}
