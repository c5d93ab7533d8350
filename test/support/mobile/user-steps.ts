import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** Waits until the button is enabled: a press on a disabled one does nothing. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(name: string) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function chooseOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function goOffline({ dependencies }) {
  act(() => dependencies.network.setOnline(false));
}
