import { getTaxName } from '@fleetbook/domain/invoices/invoice-labels';
import type { Invoice } from '@fleetbook/domain/invoices/invoices.schemas';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { useDependencies } from '../../../ports/dependencies';
import { Card } from '../../../ui/card';
import { FieldRow } from '../../../ui/form/field-frame';
import type { AppForm } from '../../../ui/form/use-app-form';
import { toCalendarDate } from '../../../ui/format/wall-clock';
import type { DraftValues } from './draft-values';

export function TermsFields({
  form,
  invoice,
}: {
  form: AppForm<DraftValues>;
  invoice: Invoice;
}): ReactElement {
  const { clock } = useDependencies();
  const isReverseCharge = useStore(form.store, ({ values }) => values.isReverseCharge);
  const taxName = getTaxName(invoice);

  return (
    <Card>
      <form.AppField name="isReverseCharge">
        {(field) => <field.SwitchField title="Reverse charge" subtitle="The shipper accounts for the tax" />}
      </form.AppField>
      <FieldRow>
        {!isReverseCharge && (
          <form.AppField name="taxPercent">
            {(field) => <field.NumberField label={`${taxName} rate`} kind="decimal" suffix="%" />}
          </form.AppField>
        )}
        <form.AppField name="dueDate">
          {(field) => (
            <field.DateField
              label="Due date"
              minimumDate={toCalendarDate(clock.now(), invoice.carrier.timeZone)}
            />
          )}
        </form.AppField>
      </FieldRow>
      <form.AppField name="taxNote">
        {(field) => (
          <field.TextField
            label={`${taxName} note (optional)`}
            hint="Printed on the invoice: the ground for an exemption, or the tax in your national currency."
          />
        )}
      </form.AppField>
    </Card>
  );
}
