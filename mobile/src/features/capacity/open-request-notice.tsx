import type { CurrentBooking } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { ReactElement } from 'react';

import { ErrorNotice } from '../../sync/components/error-notice';
import { useApiMutation } from '../../sync/use-api-mutation';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useToast } from '../../ui/toast';
import { cancelBooking } from '../bookings/bookings.api';

/** A delivery has one request at a time, so the shipper compares offers first and withdraws to book one. */
export function OpenRequestNotice({ booking }: { booking: CurrentBooking }): ReactElement {
  const toast = useToast();
  const offlineReason = useOfflineReason('withdraw the request');
  const withdrawal = useApiMutation(cancelBooking, {
    invalidates: ['deliveries'],
    onSuccess: () => toast.showSuccess('Request withdrawn'),
  });

  return (
    <Column gap="sm">
      {withdrawal.isError ? (
        <ErrorNotice error={withdrawal.error} />
      ) : (
        <Notice
          tone="info"
          title={`Waiting for ${booking.carrierName}`}
          text="Withdraw that request to book another truck."
        />
      )}
      <Button
        label="Withdraw request"
        isLoading={withdrawal.isPending || withdrawal.isSuccess}
        disabledReason={offlineReason}
        onPress={() => withdrawal.mutate(booking.id)}
      />
    </Column>
  );
}
