import {
  draftFieldsSchema,
  type Invoice,
  type InvoiceUpdate,
} from '@fleetbook/domain/invoices/invoices.schemas';
import { useStore } from '@tanstack/react-form';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { describeError } from '../../../sync/describe-error';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Card } from '../../../ui/card';
import { type AppForm, useAppForm } from '../../../ui/form/use-app-form';
import { useFormatter } from '../../../ui/format/use-formatter';
import { navigateBack } from '../../../ui/screen/back-button';
import { FormScreen } from '../../../ui/screen/form-screen';
import { MessageScreen } from '../../../ui/screen/message-screen';
import { CardListSkeleton } from '../../../ui/skeleton';
import { useToast } from '../../../ui/toast';
import { InvoiceSums } from '../invoice-sums';
import { updateInvoice } from '../invoices.api';
import { useInvoice, useInvoiceMutation } from '../invoices.queries';
import { convertToInput, convertToValues, type DraftValues, previewInvoice } from './draft-values';
import { LineFields } from './line-fields';
import { TermsFields } from './terms-fields';

const TITLE = 'Edit invoice';

export function EditInvoiceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      query={useInvoice(id)}
      title={TITLE}
      subject="this invoice"
      skeleton={<CardListSkeleton count={2} />}
    >
      {(invoice) => (invoice.state === 'draft' ? <DraftForm invoice={invoice} /> : <AlreadySent />)}
    </QueryScreen>
  );
}

function AlreadySent(): ReactElement {
  return (
    <MessageScreen
      screenTitle={TITLE}
      illustration="invoice"
      title="This invoice has been sent"
      text="A sent invoice cannot be edited. While it is unpaid, you can void it and create a new one."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}

function DraftForm({ invoice }: { invoice: Invoice }): ReactElement {
  const toast = useToast();
  const mutation = useInvoiceMutation((client, update: InvoiceUpdate) =>
    updateInvoice(client, invoice.id, update),
  );
  const form = useAppForm({
    defaultValues: convertToValues(invoice),
    schema: draftFieldsSchema,
    toInput: convertToInput,
    fieldNameByPath: { taxRate: 'taxPercent' },
    describeError,
    onSubmit: async (fields) => {
      await mutation.mutateAsync(fields);
      toast.showSuccess('Draft saved');
      navigateBack();
    },
  });

  return (
    <form.AppForm>
      <form.DiscardWarning />
      <FormScreen title={TITLE} footer={<SaveButton form={form} invoice={invoice} />}>
        <LineFields form={form} currency={invoice.currency} />
        <TermsFields form={form} invoice={invoice} />
        <Card>
          <form.Subscribe selector={(state) => state.values}>
            {(values) => <InvoiceSums invoice={previewInvoice(invoice, values)} />}
          </form.Subscribe>
        </Card>
      </FormScreen>
    </form.AppForm>
  );
}

/** Carries the live total, which then stays in view above the keyboard. */
function SaveButton({ form, invoice }: { form: AppForm<DraftValues>; invoice: Invoice }): ReactElement {
  const { formatMoney } = useFormatter();
  const offlineReason = useOfflineReason('save this draft');
  const total = useStore(form.store, ({ values }) => previewInvoice(invoice, values).total);
  return (
    <form.SubmitButton
      label={`Save draft · ${formatMoney(total, invoice.currency)}`}
      disabledReason={offlineReason}
    />
  );
}
