import { getPdfFilename } from '@fleetbook/domain/invoices/invoice-labels';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { useApiClient } from '../../../sync/sync-provider';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { IconButton } from '../../../ui/icon-button';
import { useToast } from '../../../ui/toast';
import { getInvoicePdfUrl } from '../invoices.api';

export function DownloadPdfButton({ invoice }: { invoice: Invoice }): ReactElement {
  const { sharing } = useDependencies();
  const client = useApiClient();
  const toast = useToast();
  const offlineReason = useOfflineReason('download the PDF');

  const download = useMutation({
    mutationFn: async () =>
      sharing.shareRemoteFile({
        url: getInvoicePdfUrl(client, invoice.id),
        headers: { Authorization: `Bearer ${await client.getToken()}` },
        fileName: getPdfFilename(invoice),
        mimeType: 'application/pdf',
      }),
    onError: () => toast.showError(offlineReason ?? 'The PDF could not be downloaded. Try again.'),
  });

  return (
    <IconButton
      icon={Download}
      label="Download PDF"
      onPress={download.mutate}
      isLoading={download.isPending}
    />
  );
}
