import { getPdfFilename } from '@fleetbook/domain/invoices/invoice-labels';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { useApiClient } from '../../../sync/sync-provider';
import { useSharePdf } from '../../../sync/use-share-pdf';
import { IconButton } from '../../../ui/icon-button';
import { getInvoicePdfUrl } from '../invoices.api';

export function DownloadPdfButton({ invoice }: { invoice: Invoice }): ReactElement {
  const url = getInvoicePdfUrl(useApiClient(), invoice.id);
  const download = useSharePdf();

  return (
    <IconButton
      icon={Download}
      label="Download PDF"
      onPress={() => download.mutate({ url, fileName: getPdfFilename(invoice) })}
      isLoading={download.isPending}
    />
  );
}
