import { SEARCH_RADIUS_KM } from '@fleetbook/domain/capacity/capacity.schemas';
import { calculatePrice } from '@fleetbook/domain/capacity/price';
import { type Slot, slotUpdateSchema } from '@fleetbook/domain/fleet/slots.schemas';
import { FREE_WAITING_HOURS } from '@fleetbook/domain/waiting/waiting-time';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Card } from '../../../ui/card';
import { FieldRow } from '../../../ui/form/field-frame';
import type { AppForm } from '../../../ui/form/use-app-form';
import { useFormatter } from '../../../ui/format/use-formatter';
import { KeyValueRow } from '../../../ui/key-value-row';
import { Heading } from '../../../ui/text';
import { PlaceField } from '../../places/place-field';
import { useCompanyDate } from '../use-company-date';
import type { SlotValues } from './slot-values';

const EXAMPLE_DISTANCES_KM = [100, 600];

interface SlotFieldsProps extends Pick<Slot, 'currency'> {
  form: AppForm<SlotValues>;
}

export function SlotFields({ form, currency }: SlotFieldsProps): ReactNode {
  const today = useCompanyDate();
  const firstDay = useStore(form.store, (state) => state.values.from);

  return (
    <>
      <Card>
        <FieldRow>
          <form.AppField name="from">
            {(field) => <field.DateField label="First day" minimumDate={today} />}
          </form.AppField>
          <form.AppField name="to">
            {(field) => <field.DateField label="Last day" minimumDate={firstDay} />}
          </form.AppField>
        </FieldRow>
        <form.AppField name="base">
          {() => (
            <PlaceField label="Base" hint={`Offered for pickups within ${SEARCH_RADIUS_KM} km`} isTownOnly />
          )}
        </form.AppField>
        <form.AppField name="acceptsReturnLoads">
          {(field) => (
            <field.SwitchField
              title="Offer for return loads"
              subtitle={`Also within ${SEARCH_RADIUS_KM} km of where this truck’s jobs end`}
            />
          )}
        </form.AppField>
      </Card>
      <Card>
        <FieldRow>
          <form.AppField name="ratePerKm">
            {(field) => (
              <field.NumberField
                label="Rate per km"
                kind="decimal"
                minimumFractionDigits={2}
                suffix={currency}
              />
            )}
          </form.AppField>
          <form.AppField name="minCharge">
            {(field) => <field.NumberField label="Minimum charge" kind="decimal" suffix={currency} />}
          </form.AppField>
        </FieldRow>
        <ExamplePrices form={form} currency={currency} />
        <form.AppField name="waitingRatePerHour">
          {(field) => (
            <field.NumberField
              label="Waiting rate per hour"
              placeholder="Optional"
              hint={`Charged after ${FREE_WAITING_HOURS} free hours at each stop`}
              kind="decimal"
              suffix={currency}
            />
          )}
        </form.AppField>
      </Card>
    </>
  );
}

function ExamplePrices({ form, currency }: SlotFieldsProps): ReactNode {
  const formatter = useFormatter();
  const ratePerKm = useStore(form.store, (state) => state.values.ratePerKm);
  const minCharge = useStore(form.store, (state) => state.values.minCharge) || '0';
  if (!slotUpdateSchema.safeParse({ ratePerKm, minCharge }).success) return null;

  return (
    <Card variant="muted">
      <Heading variant="captionStrong" tone="secondary">
        What a shipper pays, before tax
      </Heading>
      {EXAMPLE_DISTANCES_KM.map((distanceKm) => {
        const { price, isMinimumCharge } = calculatePrice({ ratePerKm, minCharge, currency }, distanceKm);
        return (
          <KeyValueRow
            key={distanceKm}
            variant="item"
            label={`${formatter.formatDistance(distanceKm, 0)}${isMinimumCharge ? ' · minimum' : ''}`}
            value={formatter.formatMoney(price, currency)}
          />
        );
      })}
    </Card>
  );
}
