import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { type TransferInput, transferInputSchema } from '@fleetbook/domain/payments/payments.schemas';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, useState } from 'react';

import { useDependencies } from '../../ports/dependencies';
import { describeError } from '../../sync/describe-error';
import { useClientId } from '../../sync/use-client-id';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useAppForm } from '../../ui/form/use-app-form';
import { useFormatter } from '../../ui/format/use-formatter';
import { toCalendarDate } from '../../ui/format/wall-clock';
import { KeyValueRow } from '../../ui/key-value-row';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/screen/sheet';
import { useToast } from '../../ui/toast';
import { recordTransfer } from './payments.api';
import { usePaymentMutation } from './payments.queries';

export function RecordTransferButton({ invoice }: { invoice: Invoice }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const offlineReason = useOfflineReason('record a transfer');
  return (
    <>
      <Button
        label="Record a transfer"
        icon={Landmark}
        onPress={() => setIsOpen(true)}
        disabledReason={invoice.hasPendingPayment ? 'A card payment is pending.' : offlineReason}
      />
      {isOpen && <TransferSheet invoice={invoice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function TransferSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const today = toCalendarDate(useDependencies().clock.now(), invoice.carrier.timeZone);
  const { formatMoney } = useFormatter();
  const toast = useToast();
  const { id } = useClientId();
  const offlineReason = useOfflineReason('record a transfer');
  const mutation = usePaymentMutation((client, input: TransferInput) =>
    recordTransfer(client, invoice.id, input),
  );

  const form = useAppForm({
    defaultValues: { receivedDate: today },
    schema: transferInputSchema,
    describeError,
    onSubmit: async (input) => {
      await mutation.mutateAsync({ ...input, id });
      onClose();
      toast.showSuccess('Invoice marked as paid');
    },
  });

  return (
    <form.AppForm>
      <Sheet
        isOpen
        onClose={onClose}
        title="Record a transfer"
        subtitle="Check that the full amount is in your account."
        footer={<form.SubmitButton label="Mark as paid" disabledReason={offlineReason} />}
      >
        <Column gap="lg">
          <Card variant="muted">
            <KeyValueRow label="From" value={invoice.shipper.name} />
            <KeyValueRow label="Reference" value={invoice.number} />
            <KeyValueRow
              variant="total"
              label="Amount"
              value={formatMoney(invoice.total, invoice.currency)}
            />
          </Card>
          <form.AppField name="receivedDate">
            {(field) => <field.DateField label="Received on" maximumDate={today} />}
          </form.AppField>
        </Column>
      </Sheet>
    </form.AppForm>
  );
}
