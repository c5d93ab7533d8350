import { createNativeDialogs } from '@fleetbook/mobile/src/adapters/native-dialogs';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ActionSheetIOS, Alert, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const ACTIONS = ['Edit', 'Copy', 'Share', 'Delete'].map((label) => ({ label, value: label.toLowerCase() }));

afterEach(() => jest.restoreAllMocks());

test('treats a dismissed confirmation as refused', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, { onDismiss }) => onDismiss());

  expect(await createNativeDialogs().confirm({ title: 'Delete?', confirmLabel: 'Delete' })).toBe(false);
});

test.each([
  ['Delete', 'delete'],
  ['Close', null],
])('resolves the %s button of an iOS action sheet with %s', async (label, expectedValue) => {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onSelect) => onSelect(options.indexOf(label)));

  expect(await createNativeDialogs().chooseAction({ actions: ACTIONS })).toBe(expectedValue);
});

test('offers more than three actions on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dialogs = createNativeDialogs();
  const result = dialogs.chooseAction({ actions: ACTIONS });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <dialogs.Host />
    </SafeAreaInsetsContext>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await result).toBe('delete');
});
