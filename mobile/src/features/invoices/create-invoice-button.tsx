import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';

import { ErrorNotice } from '../../sync/components/error-notice';
import { useClientId } from '../../sync/use-client-id';
import { useOfflineReason } from '../../sync/use-is-offline';
import { Button, type ButtonProps } from '../../ui/button';
import { Column } from '../../ui/layout';
import { createInvoice } from './invoices.api';
import { useInvoiceMutation } from './invoices.queries';

interface CreateInvoiceButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'accessibilityLabel'> {
  bookingId: string;
}

/** Creates the prefilled draft and opens it. */
export function CreateInvoiceButton({ bookingId, ...buttonProps }: CreateInvoiceButtonProps): ReactElement {
  const { id, renewId } = useClientId();
  const offlineReason = useOfflineReason('create an invoice');
  // Navigation is part of the write, because the change event can unmount this button before the response.
  const creation = useInvoiceMutation(async (client) => {
    const invoice = await createInvoice(client, { id, bookingId });
    renewId();
    router.push(`/invoices/${invoice.id}`);
    return invoice;
  });

  return (
    <Column gap="sm">
      <ErrorNotice error={creation.error} />
      <Button
        label="Create invoice"
        icon={FilePlus}
        onPress={() => creation.mutate(undefined)}
        isLoading={creation.isPending}
        disabledReason={offlineReason}
        {...buttonProps}
      />
    </Column>
  );
}
