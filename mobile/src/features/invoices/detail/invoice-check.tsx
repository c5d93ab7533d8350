import { checkWaitingLines, getExtraLines } from '@fleetbook/domain/invoices/invoice-check';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import type { ReactElement } from 'react';

import { describeError } from '../../../sync/describe-error';
import { useFormatter } from '../../../ui/format/use-formatter';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Section } from '../../../ui/section';
import { RowListSkeleton } from '../../../ui/skeleton';
import { spacing } from '../../../ui/tokens';
import { useWaitingEvidence } from '../../waiting/waiting.queries';
import { describeExtraLine, describeFreight, describeWaiting } from './check-findings';
import { CheckRow } from './check-row';

/** Compares the lines with the booking and the trip's record. Both companies see the same, and nothing is blocked. */
export function InvoiceCheck({ invoice }: { invoice: Invoice }): ReactElement {
  const formatter = useFormatter();
  const hasWaitingLine = invoice.lines.some((line) => line.waitingStop !== undefined);
  const evidence = useWaitingEvidence(invoice.id, hasWaitingLine);
  const waitingChecks = evidence.data ? checkWaitingLines(invoice, evidence.data) : [];

  return (
    <Section title="Invoice check">
      <CheckRow findings={[describeFreight(invoice, formatter)]} />
      {hasWaitingLine && !evidence.data && (
        <Column style={{ paddingVertical: spacing.md }}>
          {evidence.isError ? (
            <Notice
              tone="warning"
              title="Could not load the waiting record"
              text={describeError(evidence.error).message}
              action={{ label: 'Retry', onPress: () => void evidence.refetch() }}
            />
          ) : (
            <RowListSkeleton count={2} />
          )}
        </Column>
      )}
      {waitingChecks.map((check) => (
        <CheckRow key={check.stop.stopKind} findings={describeWaiting(invoice, check, formatter)} />
      ))}
      {getExtraLines(invoice).map((line, index) => (
        <CheckRow key={index} findings={[describeExtraLine(invoice, line, formatter)]} />
      ))}
    </Section>
  );
}
