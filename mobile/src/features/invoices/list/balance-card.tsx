import type { InvoiceSummary } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ReactElement } from 'react';

import { Card } from '../../../ui/card';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column, SplitRow } from '../../../ui/layout';
import { Text } from '../../../ui/text';

interface BalanceCardProps {
  label: string;
  balances: InvoiceSummary['balances'];
}

/** One line per currency: amounts in different currencies are never added. */
export function BalanceCard({ label, balances }: BalanceCardProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        {balances.map(({ currency, outstanding, overdue }) => (
          <SplitRow key={currency} accessible align="baseline">
            <Text variant="price" tabular maxFontSizeMultiplier={1.5}>
              {formatMoney(outstanding, currency)}
            </Text>
            {Number(overdue) > 0 ? (
              <Text variant="captionStrong" tone="danger" tabular>
                {`${formatMoney(overdue, currency)} overdue`}
              </Text>
            ) : (
              <Text variant="caption" tone="secondary">
                Nothing overdue
              </Text>
            )}
          </SplitRow>
        ))}
      </Column>
    </Card>
  );
}
