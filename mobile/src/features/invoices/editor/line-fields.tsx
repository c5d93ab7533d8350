import { type Currency, getFractionDigitCount } from '@fleetbook/domain/common/money';
import { MAX_INVOICE_LINE_COUNT } from '@fleetbook/domain/invoices/invoices.schemas';
import { useStore } from '@tanstack/react-form';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FieldRow } from '../../../ui/form/field-frame';
import type { AppForm } from '../../../ui/form/use-app-form';
import { useFormatter } from '../../../ui/format/use-formatter';
import { IconButton } from '../../../ui/icon-button';
import { Row, SplitRow } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import {
  COUNT_UNIT,
  type DraftValues,
  type LineValues,
  NOT_WAITING,
  previewLineAmount,
} from './draft-values';

const EMPTY_LINE: LineValues = {
  label: '',
  qty: '1',
  unit: COUNT_UNIT,
  unitPrice: '',
  waitingStop: NOT_WAITING,
};

const UNIT_OPTIONS = [
  { value: COUNT_UNIT, label: 'Each' },
  { value: 'hour', label: 'Hours' },
  { value: 'km', label: 'km' },
];

const WAITING_STOP_OPTIONS = [
  { value: 'pickup', label: 'Pickup' },
  { value: 'dropoff', label: 'Drop-off' },
  { value: NOT_WAITING, label: 'Not waiting' },
];

interface LineFieldsProps {
  form: AppForm<DraftValues>;
  currency: Currency;
}

export function LineFields({ form, currency }: LineFieldsProps): ReactElement {
  return (
    <form.AppField name="lines" mode="array">
      {(field) => {
        const lineCount = field.state.value.length;
        const removeLine = (index: number): void => {
          // A focused field would keep its typed text for the line that takes its index.
          Keyboard.dismiss();
          field.removeValue(index);
        };
        return (
          <>
            {field.state.value.map((_, index) => (
              <LineCard
                key={index}
                form={form}
                currency={currency}
                index={index}
                onRemove={lineCount > 1 ? () => removeLine(index) : undefined}
              />
            ))}
            <field.CustomField label="Lines" isLabelHidden>
              <Button
                label="Add line"
                icon={Plus}
                variant="text"
                onPress={() => field.pushValue(EMPTY_LINE)}
                disabledReason={
                  lineCount < MAX_INVOICE_LINE_COUNT
                    ? undefined
                    : `An invoice holds at most ${MAX_INVOICE_LINE_COUNT} lines.`
                }
              />
            </field.CustomField>
          </>
        );
      }}
    </form.AppField>
  );
}

function LineCard({
  form,
  currency,
  index,
  onRemove,
}: LineFieldsProps & { index: number; onRemove: (() => void) | undefined }): ReactElement {
  const { formatMoney } = useFormatter();
  const amount = useStore(form.store, ({ values }) =>
    previewLineAmount(values.lines[index] ?? EMPTY_LINE, currency),
  );
  const isHourly = useStore(form.store, ({ values }) => values.lines[index]?.unit === 'hour');
  const name = `Line ${index + 1}`;

  return (
    <Card>
      <Row>
        <SplitRow fill>
          <Heading variant="bodyStrong">{name}</Heading>
          <Text variant="bodyMedium" tabular>
            {formatMoney(amount, currency)}
          </Text>
        </SplitRow>
        {onRemove && (
          <IconButton icon={Trash2} variant="muted" label={`Remove line ${index + 1}`} onPress={onRemove} />
        )}
      </Row>
      <form.AppField name={`lines[${index}].label`}>
        {(field) => (
          <field.TextField
            label="Description"
            accessibilityLabel={`${name} description`}
            placeholder="Tolls, loading, waiting…"
          />
        )}
      </form.AppField>
      <FieldRow weights={[0.8, 1.1, 1.2]}>
        <form.AppField name={`lines[${index}].qty`}>
          {(field) => (
            <field.NumberField label="Quantity" accessibilityLabel={`${name} quantity`} kind="decimal" />
          )}
        </form.AppField>
        <form.AppField name={`lines[${index}].unit`}>
          {(field) => (
            <field.SelectField label="Unit" accessibilityLabel={`${name} unit`} options={UNIT_OPTIONS} />
          )}
        </form.AppField>
        <form.AppField name={`lines[${index}].unitPrice`}>
          {(field) => (
            <field.NumberField
              label={`Price, ${currency}`}
              accessibilityLabel={`${name} price`}
              kind="decimal"
              minimumFractionDigits={getFractionDigitCount(currency)}
            />
          )}
        </form.AppField>
      </FieldRow>
      {isHourly && (
        <form.AppField name={`lines[${index}].waitingStop`}>
          {(field) => (
            <field.ChipsField
              label="Waiting time at"
              accessibilityLabel={`${name} waiting time at`}
              options={WAITING_STOP_OPTIONS}
            />
          )}
        </form.AppField>
      )}
    </Card>
  );
}
