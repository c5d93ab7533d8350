import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { Card as CardDetails } from '@fleetbook/domain/payments/card';
import type { FailureReason } from '@fleetbook/domain/payments/payments.schemas';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOfflineReason } from '../../../sync/use-is-offline';
import { Card } from '../../../ui/card';
import type { AppForm } from '../../../ui/form/use-app-form';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { FormScreen } from '../../../ui/screen/form-screen';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { InvoiceAmount } from '../../invoices/detail/invoice-amount';
import { FAILURE_WORDING, formatPayLabel } from '../payment-labels';
import { CardFields } from './card-fields';
import { CHECKOUT_TITLE } from './outcome-screen';

interface CardFormScreenProps {
  invoice: Invoice;
  form: AppForm<{ card: CardDetails }>;
  /** Why the attempt that the user has just made failed. */
  failureReason: FailureReason | null;
}

export function CardFormScreen({ invoice, form, failureReason }: CardFormScreenProps): ReactElement {
  const total = useFormatter().formatMoney(invoice.total, invoice.currency);
  const offlineReason = useOfflineReason('pay');
  const failure = failureReason && FAILURE_WORDING[failureReason];

  const footer = (
    <Column gap="sm">
      {failure && (
        <Notice
          tone={failureReason === 'cancelled' ? 'info' : 'danger'}
          title={failure.title}
          text={`Nothing was charged. ${failure.advice}`}
        />
      )}
      <form.SubmitButton label={formatPayLabel(total)} icon={Lock} disabledReason={offlineReason} />
    </Column>
  );

  return (
    <form.AppForm>
      <FormScreen title={CHECKOUT_TITLE} footer={footer}>
        <InvoiceAmount invoice={invoice} partyName={`${invoice.carrier.name} · Invoice ${invoice.number}`} />
        <Card>
          <CardFields form={form} />
        </Card>
        <Text variant="caption" tone="secondary" align="center" style={styles.footnote}>
          Paid straight to the carrier. Fleetbook does not store your card number.
        </Text>
      </FormScreen>
    </form.AppForm>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.lg } });
