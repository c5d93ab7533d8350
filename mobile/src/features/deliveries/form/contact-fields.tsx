import type { ReactElement } from 'react';

import type { AppForm } from '../../../ui/form/use-app-form';
import { STOP_LABELS, type StopKind } from '../delivery-labels';
import type { DeliveryValues } from './delivery-values';

export function ContactFields({
  form,
  kind,
}: {
  form: AppForm<DeliveryValues>;
  kind: StopKind;
}): ReactElement {
  const stopLabel = STOP_LABELS[kind];
  return (
    <>
      <form.AppField name={`${kind}.contactName`}>
        {(field) => (
          <field.TextField
            label="Contact name"
            accessibilityLabel={`${stopLabel} contact name`}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </form.AppField>
      <form.AppField name={`${kind}.contactPhone`}>
        {(field) => (
          <field.TextField
            label="Contact phone"
            accessibilityLabel={`${stopLabel} contact phone`}
            inputMode="tel"
            autoComplete="off"
          />
        )}
      </form.AppField>
      <form.AppField name={`${kind}.notes`}>
        {(field) => (
          <field.TextField
            label="Notes for the driver"
            accessibilityLabel={`${stopLabel} notes for the driver`}
            placeholder="Gate, dock, booking number"
            multiline
          />
        )}
      </form.AppField>
    </>
  );
}
