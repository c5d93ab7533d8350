import { getInvoiceTitle } from '@fleetbook/domain/invoices/invoice-labels';
import { isUnpaid } from '@fleetbook/domain/invoices/invoice-states';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { useCompany } from '../../../sync/use-session';
import { Notice } from '../../../ui/notice';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { BankDetails } from '../../payments/bank-details';
import { PayButton } from '../../payments/pay-button';
import { PaymentHistory } from '../../payments/payment-history';
import { usePaymentOptions } from '../../payments/payments.queries';
import { RecordTransferButton } from '../../payments/record-transfer-button';
import { ReverseTransferButton } from '../../payments/reverse-transfer-button';
import { useInvoice } from '../invoices.queries';
import { DeleteDraftButton, DraftFooter, VoidButton } from './carrier-actions';
import { DownloadPdfButton } from './download-pdf-button';
import { DraftWarnings } from './draft-warnings';
import { InvoiceAmount, InvoiceSkeleton } from './invoice-amount';
import { InvoiceCheck } from './invoice-check';
import { InvoiceFacts } from './invoice-facts';
import { InvoiceLines } from './invoice-lines';
import { InvoiceProof } from './invoice-proof';

export function InvoiceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoice(id);
  return (
    <QueryScreen query={query} title="Invoice" subject="this invoice" skeleton={<InvoiceSkeleton />}>
      {(invoice) => <InvoiceDetail invoice={invoice} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function InvoiceDetail({
  invoice,
  onRefresh,
}: {
  invoice: Invoice;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const isCarrier = useCompany().type === 'carrier';
  const isDraft = invoice.state === 'draft';
  const isPayable = !isCarrier && isUnpaid(invoice.state);
  const needsPayment = isPayable && !invoice.hasPendingPayment;
  const acceptsCards = usePaymentOptions(invoice.id, isPayable).data?.acceptsCards;
  const isTransferOnly = needsPayment && acceptsCards === false;

  function renderFooter(): ReactElement | undefined {
    if (isDraft) return <DraftFooter invoice={invoice} />;
    if (!isUnpaid(invoice.state) || isTransferOnly) return undefined;
    return isCarrier ? <RecordTransferButton invoice={invoice} /> : <PayButton invoice={invoice} />;
  }

  return (
    <StackScreen
      title={getInvoiceTitle(invoice)}
      action={<DownloadPdfButton invoice={invoice} />}
      footer={renderFooter()}
    >
      <ScrollContent onRefresh={onRefresh}>
        <InvoiceAmount invoice={invoice} partyName={(isCarrier ? invoice.shipper : invoice.carrier).name} />
        {isDraft && <DraftWarnings invoice={invoice} />}
        {invoice.state === 'void' && (
          <Notice
            tone="info"
            text={
              isCarrier
                ? 'This invoice is void and keeps its number. You can invoice the job again.'
                : 'The carrier voided this invoice. There is nothing to pay.'
            }
          />
        )}
        {isTransferOnly && (
          <>
            <Notice tone="info" text={`Card payment is not set up for ${invoice.carrier.name}.`} />
            <BankDetails invoice={invoice} />
          </>
        )}
        <InvoiceLines invoice={invoice} />
        <InvoiceCheck invoice={invoice} />
        <InvoiceProof invoice={invoice} />
        {!isDraft && <PaymentHistory invoiceId={invoice.id} />}
        {isCarrier && invoice.state === 'paid' && <ReverseTransferButton invoice={invoice} />}
        {needsPayment && !isTransferOnly && <BankDetails invoice={invoice} />}
        <InvoiceFacts invoice={invoice} />
        {isDraft && <DeleteDraftButton invoice={invoice} />}
        {isCarrier && isUnpaid(invoice.state) && <VoidButton invoice={invoice} />}
      </ScrollContent>
    </StackScreen>
  );
}
