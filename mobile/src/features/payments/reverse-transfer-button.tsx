import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ReactElement } from 'react';

import { useConfirmedWrite } from '../../sync/use-confirmed-write';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/toast';
import { reverseTransfer } from './payments.api';
import { usePaymentMutation, usePayments } from './payments.queries';

/** Renders nothing unless a transfer settled the invoice. */
export function ReverseTransferButton({ invoice }: { invoice: Invoice }): ReactElement | null {
  const payment = usePayments(invoice.id).data?.[0];
  const toast = useToast();
  const offlineReason = useOfflineReason('reverse this transfer');
  const mutation = usePaymentMutation((client, id: string) =>
    reverseTransfer(client, { id, invoiceId: invoice.id }),
  );
  const confirmReversal = useConfirmedWrite(
    mutation,
    {
      title: 'Reverse this transfer?',
      message: `The invoice becomes unpaid again and ${invoice.shipper.name} is told. No money moves, and both entries are kept.`,
      confirmLabel: 'Reverse',
      isDestructive: true,
    },
    () => toast.showSuccess('Transfer reversed'),
  );

  if (payment?.method !== 'transfer') return null;
  return (
    <Button
      label="Reverse transfer"
      variant="dangerText"
      onPress={() => void confirmReversal(payment.id)}
      isLoading={mutation.isPending}
      disabledReason={offlineReason}
    />
  );
}
