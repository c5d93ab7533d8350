import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { useConfirmedWrite } from '../../../sync/use-confirmed-write';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Button, ButtonRow } from '../../../ui/button';
import { useFormatter } from '../../../ui/format/use-formatter';
import { navigateBack } from '../../../ui/screen/back-button';
import { useToast } from '../../../ui/toast';
import { issueInvoice, voidInvoice } from '../invoices.api';
import { useDeleteInvoice, useInvoiceMutation } from '../invoices.queries';

interface ActionProps {
  invoice: Invoice;
}

export function DraftFooter({ invoice }: ActionProps): ReactElement {
  const { formatMoney, formatCalendarDate } = useFormatter();
  const toast = useToast();
  const offlineReason = useOfflineReason('send this invoice');
  const mutation = useInvoiceMutation(issueInvoice);
  const total = formatMoney(invoice.total, invoice.currency);
  const sendInvoice = useConfirmedWrite(
    mutation,
    {
      title: `Send this invoice to ${invoice.shipper.name}?`,
      message: `${total}, due ${formatCalendarDate(invoice.dueDate)}. It gets its number now and can no longer be edited.`,
      confirmLabel: 'Send',
    },
    ({ number }) => toast.showSuccess(`Invoice ${number} sent`),
  );

  return (
    <ButtonRow disabledReason={offlineReason}>
      <Button
        label="Edit"
        variant="secondary"
        onPress={() => router.push(`/invoices/${invoice.id}/edit`)}
        isDisabled={mutation.isPending}
      />
      <Button
        label="Send invoice"
        icon={Send}
        onPress={() => void sendInvoice(invoice.id)}
        isLoading={mutation.isPending}
        isDisabled={offlineReason !== undefined}
      />
    </ButtonRow>
  );
}

export function DeleteDraftButton({ invoice }: ActionProps): ReactElement {
  const toast = useToast();
  const offlineReason = useOfflineReason('delete this draft');
  const mutation = useDeleteInvoice();
  const deleteDraft = useConfirmedWrite(
    mutation,
    {
      title: 'Delete this draft?',
      message: 'The job returns to “To invoice”.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    () => {
      toast.showSuccess('Draft deleted');
      navigateBack();
    },
  );

  return (
    <Button
      label="Delete draft"
      variant="dangerText"
      onPress={() => void deleteDraft(invoice.id)}
      isLoading={mutation.isPending}
      disabledReason={offlineReason}
    />
  );
}

export function VoidButton({ invoice }: ActionProps): ReactElement {
  const toast = useToast();
  const offlineReason = useOfflineReason('void this invoice');
  const mutation = useInvoiceMutation(voidInvoice);
  const confirmVoid = useConfirmedWrite(
    mutation,
    {
      title: `Void invoice ${invoice.number}?`,
      message: `${invoice.shipper.name} is told not to pay it. It keeps its number, and you can invoice the job again.`,
      confirmLabel: 'Void',
      isDestructive: true,
    },
    () => toast.showSuccess('Invoice voided'),
  );

  return (
    <Button
      label="Void invoice"
      variant="dangerText"
      onPress={() => void confirmVoid(invoice.id)}
      isLoading={mutation.isPending}
      disabledReason={
        invoice.hasPendingPayment ? 'You cannot void it while a payment is pending.' : offlineReason
      }
    />
  );
}
