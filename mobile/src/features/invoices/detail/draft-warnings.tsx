import { getTaxName } from '@fleetbook/domain/invoices/invoice-labels';
import { getUnpaidState } from '@fleetbook/domain/invoices/invoice-states';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { Notice } from '../../../ui/notice';

/** What a carrier should see before Send, after which nothing can be corrected. None of it blocks Send. */
export function DraftWarnings({ invoice }: { invoice: Invoice }): ReactElement {
  const { clock } = useDependencies();
  const isUntaxedWithoutReason =
    Number(invoice.taxRate) === 0 && !invoice.isReverseCharge && invoice.taxNote === null;
  const openEditor = (): void => router.push(`/invoices/${invoice.id}/edit`);

  return (
    <>
      {isUntaxedWithoutReason && (
        <Notice
          tone="warning"
          text={`${getTaxName(invoice)} is 0% on this invoice. Set your rate, or note why none is charged.`}
          action={{ label: 'Set the rate', onPress: openEditor }}
        />
      )}
      {getUnpaidState(invoice, clock.now()) === 'overdue' && (
        <Notice
          tone="warning"
          text="The due date has passed, so this invoice would be overdue at once."
          action={{ label: 'Change the due date', onPress: openEditor }}
        />
      )}
      {invoice.carrier.iban === null && (
        <Notice
          tone="warning"
          text="This invoice has no bank details. An admin can add your IBAN in Account before you send it."
        />
      )}
    </>
  );
}
