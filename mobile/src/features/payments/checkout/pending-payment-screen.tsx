import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { CONFIRMATION_TIMEOUT_MINUTES, type Payment } from '@fleetbook/domain/payments/payments.schemas';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ErrorNotice } from '../../../sync/components/error-notice';
import { useOfflineReason } from '../../../sync/use-is-offline';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { cancelPayment } from '../payments.api';
import { usePaymentMutation } from '../payments.queries';
import type { StatusHeaderProps } from '../status-header';
import { OutcomeScreen } from './outcome-screen';
import { PaymentSummary } from './payment-summary';
import type { BankConfirmation } from './use-bank-confirmation';

const CONFIRMATION_HEADER: StatusHeaderProps = {
  icon: ShieldCheck,
  tone: 'accent',
  title: 'Confirm with your bank',
  text: `Approve this payment within ${CONFIRMATION_TIMEOUT_MINUTES} minutes, or it is cancelled.`,
};

const PENDING_HEADER: StatusHeaderProps = {
  icon: Clock,
  tone: 'accent',
  title: 'Payment pending',
  text: 'The bank has not answered yet. You can leave this screen: the invoice updates by itself, and the card is not charged twice.',
};

interface PendingPaymentScreenProps {
  invoice: Invoice;
  payment: Payment;
  confirmation: BankConfirmation;
}

export function PendingPaymentScreen({
  invoice,
  payment,
  confirmation,
}: PendingPaymentScreenProps): ReactElement {
  const needsConfirmation = payment.confirmationUrl !== null;
  const offlineReason = useOfflineReason(needsConfirmation ? 'confirm this payment' : 'check this payment');
  const cancellation = usePaymentMutation(cancelPayment);

  const footer = (
    <Column gap="sm">
      <ErrorNotice error={cancellation.error ?? confirmation.error} />
      <Button
        label={needsConfirmation ? 'Open bank confirmation' : 'Check again'}
        onPress={() => confirmation.mutate(payment)}
        isLoading={confirmation.isPending}
        isDisabled={cancellation.isPending}
        disabledReason={offlineReason}
      />
      {needsConfirmation && (
        <Button
          label="Cancel payment"
          variant="dangerText"
          onPress={() => cancellation.mutate(payment)}
          isLoading={cancellation.isPending}
          isDisabled={offlineReason !== undefined}
        />
      )}
    </Column>
  );

  return (
    <OutcomeScreen {...(needsConfirmation ? CONFIRMATION_HEADER : PENDING_HEADER)} footer={footer}>
      <PaymentSummary invoice={invoice} payment={payment} />
    </OutcomeScreen>
  );
}
