import type { Payment } from '@fleetbook/domain/payments/payments.schemas';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { QueryFallback } from '../../sync/components/query-fallback';
import { useIsOffline } from '../../sync/use-is-offline';
import { type Formatter, useFormatter } from '../../ui/format/use-formatter';
import { IconBadge } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { FAILURE_WORDING, formatPaymentMethod } from './payment-labels';
import { usePayments } from './payments.queries';

const ICON_BY_METHOD = { card: CreditCard, transfer: Landmark, reversal: Undo2 };

function describeOutcome(payment: Payment, formatter: Formatter): { text: string; tone: Tone } {
  const { method, status, failureReason, receivedDate, isReversed } = payment;
  if (method === 'reversal') return { text: 'Recorded by mistake', tone: 'neutral' };
  if (status === 'pending') return { text: 'Waiting for the bank', tone: 'accent' };
  if (failureReason !== null) {
    return {
      text: FAILURE_WORDING[failureReason].title,
      tone: failureReason === 'cancelled' ? 'neutral' : 'danger',
    };
  }
  if (isReversed) return { text: 'Reversed', tone: 'neutral' };
  return {
    text: receivedDate ? `Received ${formatter.formatCalendarDate(receivedDate)}` : 'Paid',
    tone: 'success',
  };
}

/** Every attempt, transfer and reversal. Most invoices have none, so it takes no space while it loads. */
export function PaymentHistory({ invoiceId }: { invoiceId: string }): ReactElement | null {
  const query = usePayments(invoiceId);
  const isOffline = useIsOffline();

  if (query.data === undefined) {
    return isOffline ? null : (
      <QueryFallback query={query} subject="the payments" skeleton={null} isCompact />
    );
  }
  if (query.data.length === 0) return null;
  return (
    <Section title="Payments">
      {query.data.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </Section>
  );
}

function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const formatter = useFormatter();
  const { text, tone } = describeOutcome(payment, formatter);
  return (
    <ListRow
      leading={<IconBadge icon={ICON_BY_METHOD[payment.method]} tone={tone} />}
      title={formatPaymentMethod(payment)}
      subtitle={text}
      subtitleTone={tone === 'neutral' ? 'secondary' : tone}
      value={formatter.formatMoney(payment.amount, payment.currency)}
      valueTone={tone === 'success' ? 'primary' : 'secondary'}
    >
      <Text variant="caption" tone="secondary">
        {formatter.formatDayTime(payment.at)}
      </Text>
    </ListRow>
  );
}
