import { androidDatePicker } from '@fleetbook/mobile/src/adapters/date-picker/android-date-picker';
import { createIosDatePicker } from '@fleetbook/mobile/src/adapters/date-picker/ios-date-picker';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const OPTIONS = { title: 'From', initialValue: '2027-03-27T08:00' };

describe('Android', () => {
  function chooseLocalDate(date) {
    DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) => onValueChange({}, date));
  }

  test('combines the chosen day with the chosen time, even one that a clock change skips', async () => {
    chooseLocalDate(new Date(2027, 2, 28, 12));
    DateTimePickerAndroid.open.mockImplementationOnce(({ value, onValueChange }) =>
      onValueChange({}, new Date(value.setUTCHours(2, 30))),
    );

    expect(await androidDatePicker.pickDateTime(OPTIONS)).toBe('2027-03-28T02:30');
  });

  test('resolves with null when the time dialog is dismissed', async () => {
    chooseLocalDate(new Date(2027, 2, 28, 12));
    DateTimePickerAndroid.open.mockImplementationOnce(({ onDismiss }) => onDismiss());

    expect(await androidDatePicker.pickDateTime(OPTIONS)).toBeNull();
  });
});

describe('iOS', () => {
  function openPicker(functionName) {
    const datePicker = createIosDatePicker();
    const result = datePicker[functionName](OPTIONS);
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <datePicker.Host />
      </SafeAreaInsetsContext>,
    );
    act(() => screen.getByTestId('picker').props.onValueChange({}, new Date('2027-03-28T02:30:00Z')));
    return result;
  }

  test.each([
    ['pickDateTime', 'Done', '2027-03-28T02:30'],
    ['pickDate', 'Done', '2027-03-28'],
    ['pickDateTime', 'Cancel', null],
  ])('resolves %s on %s with %s', async (functionName, buttonLabel, expectedValue) => {
    const result = openPicker(functionName);

    fireEvent.press(screen.getByRole('button', { name: buttonLabel }));

    expect(await result).toBe(expectedValue);
  });
});
