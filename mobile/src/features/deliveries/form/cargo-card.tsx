import type { ReactElement } from 'react';

import { Card } from '../../../ui/card';
import { FieldRow } from '../../../ui/form/field-frame';
import type { AppForm } from '../../../ui/form/use-app-form';
import { TRUCK_TYPE_OPTIONS } from '../../fleet/truck-type-labels';
import type { DeliveryValues } from './delivery-values';
import { TemperatureFields } from './temperature-fields';

export function CargoCard({ form }: { form: AppForm<DeliveryValues> }): ReactElement {
  return (
    <Card>
      <form.AppField name="cargo">
        {(field) => <field.TextField label="Cargo" placeholder="What is being carried" />}
      </form.AppField>
      <FieldRow>
        <form.AppField name="weightKg">
          {(field) => <field.NumberField label="Weight" kind="integer" suffix="kg" />}
        </form.AppField>
        <form.AppField name="pallets">
          {(field) => <field.NumberField label="Pallets" kind="integer" placeholder="0" />}
        </form.AppField>
      </FieldRow>
      <form.AppField name="truckType">
        {(field) => <field.ChipsField label="Truck type" options={TRUCK_TYPE_OPTIONS} />}
      </form.AppField>
      <TemperatureFields form={form} />
      <form.AppField name="orderNumber">
        {(field) => (
          <field.TextField
            label="Order number"
            placeholder="Optional"
            hint="Printed on the carrier’s invoice."
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </form.AppField>
    </Card>
  );
}
