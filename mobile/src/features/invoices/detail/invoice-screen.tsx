import { getInvoiceTitle } from '@fleetbook/domain/invoices/invoice-labels';
import { isUnpaid } from '@fleetbook/domain/invoices/invoice-states';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { router, useLocalSearchParams } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';

import { QueryScreen } from '../../../sync/components/query-screen';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { useCompany } from '../../../sync/use-session';
import { Button } from '../../../ui/button';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Notice } from '../../../ui/notice';
import { ScrollContent } from '../../../ui/screen/scroll-content';
import { StackScreen } from '../../../ui/screen/stack-screen';
import { useInvoice } from '../invoices.queries';
import { DeleteDraftButton, DraftFooter, VoidButton } from './carrier-actions';
import { DownloadPdfButton } from './download-pdf-button';
import { DraftWarnings } from './draft-warnings';
import { InvoiceAmount, InvoiceSkeleton } from './invoice-amount';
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

  return (
    <StackScreen
      title={getInvoiceTitle(invoice)}
      action={<DownloadPdfButton invoice={invoice} />}
      footer={isDraft ? <DraftFooter invoice={invoice} /> : isPayable && <PayButton invoice={invoice} />}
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
        <InvoiceLines invoice={invoice} />
        <InvoiceProof invoice={invoice} />
        <InvoiceFacts invoice={invoice} />
        {isDraft && <DeleteDraftButton invoice={invoice} />}
        {isCarrier && isUnpaid(invoice.state) && <VoidButton invoice={invoice} />}
      </ScrollContent>
    </StackScreen>
  );
}

function PayButton({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatMoney } = useFormatter();
  const offlineReason = useOfflineReason('pay');
  return (
    <Button
      label={`Pay ${formatMoney(invoice.total, invoice.currency)}`}
      icon={CreditCard}
      onPress={() => router.push(`/invoices/${invoice.id}/pay`)}
      disabledReason={offlineReason}
    />
  );
}
