import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Card } from '../../../ui/card';
import { FieldRow } from '../../../ui/form/field-frame';
import type { AppForm } from '../../../ui/form/use-app-form';
import { SectionTitle } from '../../../ui/section';
import type { CompanyFormValues } from './company-form-values';
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS, listTimeZoneOptions } from './region-options';

interface CompanyFieldsProps {
  form: AppForm<CompanyFormValues>;
}

/** The fields that company setup and the details screen share. */
export function CompanyFields({ form }: CompanyFieldsProps): ReactNode {
  return (
    <>
      <Card>
        <form.AppField name="name">
          {(field) => (
            <field.TextField
              label="Company name"
              autoComplete="organization"
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="taxId">
          {(field) => (
            <field.TextField
              label="Tax ID"
              hint="In the EU, the VAT number with its country prefix"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </Card>
      <SectionTitle title="Billing address" />
      <AddressFields form={form} />
      <SectionTitle title="Money and time" />
      <MoneyAndTimeFields form={form} />
    </>
  );
}

function AddressFields({ form }: CompanyFieldsProps): ReactNode {
  return (
    <Card>
      <form.AppField name="address.street">
        {(field) => (
          <field.TextField label="Street and number" autoComplete="street-address" autoCapitalize="words" />
        )}
      </form.AppField>
      <FieldRow weights={[1, 1.6]}>
        <form.AppField name="address.postalCode">
          {(field) => (
            <field.TextField label="Postal code" autoComplete="postal-code" autoCapitalize="characters" />
          )}
        </form.AppField>
        <form.AppField name="address.city">
          {(field) => (
            <field.TextField
              label="Town"
              autoComplete="postal-address-locality"
              textContentType="addressCity"
              autoCapitalize="words"
            />
          )}
        </form.AppField>
      </FieldRow>
      <form.AppField name="address.country">
        {(field) => <field.SelectField label="Country" options={COUNTRY_OPTIONS} />}
      </form.AppField>
    </Card>
  );
}

function MoneyAndTimeFields({ form }: CompanyFieldsProps): ReactNode {
  const isCarrier = useStore(form.store, (state) => state.values.type === 'carrier');

  return (
    <Card>
      {isCarrier && (
        <form.AppField name="iban">
          {(field) => (
            <field.TextField
              label="IBAN (optional)"
              hint="Printed on your invoices, so shippers can pay by transfer"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="currency">
        {(field) => (
          <field.SelectField
            label="Currency"
            options={CURRENCY_OPTIONS}
            hint={
              isCarrier
                ? 'For the rates that you publish from now on'
                : 'Offers in this currency are listed first'
            }
          />
        )}
      </form.AppField>
      <form.AppField name="timeZone">
        {(field) => <field.SelectField label="Time zone" options={listTimeZoneOptions(field.state.value)} />}
      </form.AppField>
    </Card>
  );
}
