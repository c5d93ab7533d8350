import {
  type Card,
  detectCardBrand,
  formatCardNumber,
  formatCvc,
  formatExpiry,
  isCardNumberValid,
  parseExpiry,
} from '@fleetbook/domain/payments/card';
import { useStore } from '@tanstack/react-form';
import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FieldRow } from '../../../ui/form/field-frame';
import type { AppForm } from '../../../ui/form/use-app-form';
import { CardBrandMark } from './card-brand-mark';

const DIGIT_INPUT_PROPS = { keyboardType: 'number-pad', autoCorrect: false } as const;

/** The focus moves on when a field is complete, because a number pad has no Next key. */
export function CardFields({ form }: { form: AppForm<{ card: Card }> }): ReactElement {
  const expiryInput = useRef<TextInput>(null);
  const cvcInput = useRef<TextInput>(null);
  const brand = detectCardBrand(useStore(form.store, (state) => state.values.card.number));
  const isEditable = !useStore(form.store, (state) => state.isSubmitting);

  return (
    <>
      <form.AppField
        name="card.number"
        listeners={{ onChange: ({ value }) => isCardNumberValid(value) && expiryInput.current?.focus() }}
      >
        {(field) => (
          <field.TextField
            {...DIGIT_INPUT_PROPS}
            label="Card number"
            placeholder="1234 1234 1234 1234"
            autoComplete="cc-number"
            transformText={formatCardNumber}
            trailing={<CardBrandMark brand={brand} />}
            editable={isEditable}
          />
        )}
      </form.AppField>
      <FieldRow>
        <form.AppField
          name="card.expiry"
          listeners={{ onChange: ({ value }) => isExpiryComplete(value) && cvcInput.current?.focus() }}
        >
          {(field) => (
            <field.TextField
              {...DIGIT_INPUT_PROPS}
              ref={expiryInput}
              label="Expiry date"
              placeholder="MM / YY"
              autoComplete="cc-exp"
              transformText={formatExpiry}
              editable={isEditable}
            />
          )}
        </form.AppField>
        <form.AppField name="card.cvc">
          {(field) => (
            <field.TextField
              {...DIGIT_INPUT_PROPS}
              ref={cvcInput}
              label="Security code"
              placeholder={`${brand?.cvcLength ?? 3} digits`}
              autoComplete="cc-csc"
              transformText={formatCvc}
              editable={isEditable}
            />
          )}
        </form.AppField>
      </FieldRow>
    </>
  );
}

/** "04 / 20" can be the start of "04 / 2029". */
function isExpiryComplete(expiry: string): boolean {
  return parseExpiry(expiry) !== undefined && !expiry.endsWith('20');
}
