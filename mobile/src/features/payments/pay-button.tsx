import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';

import { useOfflineReason } from '../../sync/use-is-offline';
import { Button } from '../../ui/button';
import { useFormatter } from '../../ui/format/use-formatter';
import { formatPayLabel } from './payment-labels';

export function PayButton({ invoice }: { invoice: Invoice }): ReactElement {
  const { formatMoney } = useFormatter();
  const offlineReason = useOfflineReason('pay');
  const openCheckout = (): void => router.push(`/invoices/${invoice.id}/pay`);

  if (invoice.hasPendingPayment) return <Button label="View pending payment" onPress={openCheckout} />;
  return (
    <Button
      label={formatPayLabel(formatMoney(invoice.total, invoice.currency))}
      icon={CreditCard}
      onPress={openCheckout}
      disabledReason={offlineReason}
    />
  );
}
