import { millisecondsInHour } from 'date-fns/constants';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';

import type { DatePickerOptions } from '../../ports/date-picker';
import { useDependencies } from '../../ports/dependencies';
import { useFormatter } from '../format/use-formatter';
import { toCalendarDate, toTimestamp, toWallClock } from '../format/wall-clock';
import { useFieldContext } from './form-context';
import { PickerField, type PickerOptions } from './picker-field';

interface DateFieldProps extends PickerOptions, Pick<DatePickerOptions, 'minimumDate' | 'maximumDate'> {
  /** Where the picker opens while the field is empty, in the format of the field's value. */
  suggestedValue?: string | undefined;
}

/** Its form value is YYYY-MM-DD, or "" when empty. */
export function DateField({
  minimumDate,
  maximumDate,
  suggestedValue,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const { clock, datePicker, localization } = useDependencies();
  const formatter = useFormatter();
  const field = useFieldContext<string>();
  const { value } = field.state;

  async function pickDate(): Promise<void> {
    const pickedDate = await datePicker.pickDate({
      title: pickerProps.accessibilityLabel ?? pickerProps.label,
      initialValue: value || suggestedValue || toCalendarDate(clock.now(), localization.timeZone),
      minimumDate,
      maximumDate,
    });
    if (pickedDate !== null) {
      field.handleChange(pickedDate);
    }
  }

  return (
    <PickerField
      placeholder="Choose a date"
      icon={Calendar}
      valueText={value === '' ? undefined : formatter.formatCalendarDate(value, 'weekday')}
      onPress={() => void pickDate()}
      {...pickerProps}
    />
  );
}

/**
 * Its form value is a wall-clock time, YYYY-MM-DDTHH:mm, or "" when empty. The time therefore stays as entered
 * when `timeZone` changes; convert it with `toTimestamp`.
 */
export function DateTimeField({
  timeZone,
  minimumDate,
  maximumDate,
  suggestedValue,
  ...pickerProps
}: DateFieldProps & { timeZone: string }): ReactElement {
  const { clock, datePicker } = useDependencies();
  const formatter = useFormatter();
  const field = useFieldContext<string>();
  const { value } = field.state;
  const timestamp = toTimestamp(value, timeZone);
  const zoneLabel = formatter.getZoneLabel(timeZone, timestamp);
  const isSkippedTime = value !== '' && timestamp === undefined;

  async function pickDateTime(): Promise<void> {
    const nextHour = `${toWallClock(new Date(clock.now().getTime() + millisecondsInHour), timeZone).slice(0, -2)}00`;
    const title = pickerProps.accessibilityLabel ?? pickerProps.label;
    const pickedTime = await datePicker.pickDateTime({
      title: zoneLabel === undefined ? title : `${title} (${zoneLabel})`,
      initialValue: value || suggestedValue || nextHour,
      minimumDate,
      maximumDate,
    });
    if (pickedTime !== null) {
      field.handleChange(pickedTime);
    }
  }

  return (
    <PickerField
      placeholder="Choose a time"
      hint={zoneLabel}
      valueText={value === '' ? undefined : formatter.formatWallClock(value)}
      error={isSkippedTime ? 'That time does not exist: the clocks go forward then' : undefined}
      onPress={() => void pickDateTime()}
      {...pickerProps}
    />
  );
}
