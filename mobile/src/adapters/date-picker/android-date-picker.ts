import { type AndroidNativeProps, DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

import type { DatePicker, DatePickerOptions } from '../../ports/date-picker';
import { formatWallClock, parseWallClock, PICKER_TIME_ZONE } from './wall-clock';

/** Android has no combined control: the date dialog is followed by the time dialog. */
export const androidDatePicker: DatePicker = {
  Host: () => null,
  pickDate,
  async pickDateTime(options) {
    const date = await pickDate(options);
    if (date === null) return null;

    const [{ uses24hourClock }] = getCalendars();
    const dateTime = await openDialog({
      mode: 'time',
      value: parseWallClock(date + options.initialValue.slice(date.length)),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24hourClock ?? true,
    });
    return dateTime && formatWallClock(dateTime);
  },
};

// The date dialog applies its limits in the phone's zone whatever `timeZoneName` says, so it gets local dates.
async function pickDate({
  initialValue,
  minimumDate,
  maximumDate,
}: DatePickerOptions): Promise<string | null> {
  const date = await openDialog({
    mode: 'date',
    value: getLocalNoon(initialValue),
    minimumDate: minimumDate === undefined ? undefined : getLocalNoon(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : getLocalNoon(maximumDate),
  });
  return date && format(date, 'yyyy-MM-dd');
}

function getLocalNoon(value: string): Date {
  return new Date(`${value.slice(0, 'YYYY-MM-DD'.length)}T12:00:00`);
}

function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}
