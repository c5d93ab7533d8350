import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Chips } from '../../../ui/chips';
import { FieldRow } from '../../../ui/form/field-frame';
import type { AppForm } from '../../../ui/form/use-app-form';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { DeliveryValues } from './delivery-values';

const PRESETS = [
  { value: 'frozen', label: 'Frozen', min: '-25', max: '-18' },
  { value: 'chilled', label: 'Chilled', min: '2', max: '8' },
  { value: 'ambient', label: 'Ambient', min: '15', max: '25' },
];

const FIELDS = [
  { name: 'minTemperatureC', label: 'Lowest' },
  { name: 'maxTemperatureC', label: 'Highest' },
] as const;

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function TemperatureFields({ form }: { form: AppForm<DeliveryValues> }): ReactNode {
  const isReefer = useStore(form.store, ({ values }) => values.truckType === 'reefer');
  const selectedPreset = useStore(form.store, ({ values }) =>
    PRESETS.find(({ min, max }) => min === values.minTemperatureC && max === values.maxTemperatureC),
  );
  if (!isReefer) return null;

  function applyPreset(value: string): void {
    const preset = PRESETS.find((candidate) => candidate.value === value);
    form.setFieldValue('minTemperatureC', preset?.min ?? '');
    form.setFieldValue('maxTemperatureC', preset?.max ?? '');
  }

  return (
    <>
      <Column gap="none">
        <Text variant="label" tone="secondary">
          Temperature
        </Text>
        <Chips label="Temperature" options={PRESETS} value={selectedPreset?.value} onChange={applyPreset} />
      </Column>
      <FieldRow>
        {FIELDS.map(({ name, label }) => (
          <form.AppField key={name} name={name}>
            {(field) => (
              <field.TextField
                label={label}
                accessibilityLabel={`${label} temperature`}
                placeholder="Optional"
                suffix="°C"
                keyboardType={SIGNED_KEYBOARD_TYPE}
                autoCorrect={false}
              />
            )}
          </form.AppField>
        ))}
      </FieldRow>
    </>
  );
}
