import type { ReactElement } from 'react';

import { FilterChips, type ChipsProps } from '../chips';
import { SwitchRow, type SwitchRowProps } from '../switch-row';
import { CustomField, type FieldLabelProps } from './field-frame';
import { useFieldContext } from './form-context';

export function ChipsField({
  options,
  ...labelProps
}: FieldLabelProps & Pick<ChipsProps<string>, 'options'>): ReactElement {
  const field = useFieldContext<string>();
  return (
    <CustomField {...labelProps}>
      <FilterChips
        label={labelProps.accessibilityLabel ?? labelProps.label}
        options={options}
        value={field.state.value}
        onChange={field.handleChange}
      />
    </CustomField>
  );
}

export function SwitchField(rowProps: Omit<SwitchRowProps, 'isOn' | 'onChange'>): ReactElement {
  const field = useFieldContext<boolean>();
  return (
    <CustomField label={rowProps.title} isLabelHidden>
      <SwitchRow isOn={field.state.value} onChange={field.handleChange} {...rowProps} />
    </CustomField>
  );
}
