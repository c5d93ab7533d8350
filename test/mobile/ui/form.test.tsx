import { DependenciesContext } from '@fleetbook/mobile/src/ports/dependencies';
import { useAppForm } from '@fleetbook/mobile/src/ui/form/use-app-form';
import { toNumber } from '@fleetbook/mobile/src/ui/format/parse-number';
import { toTimestamp } from '@fleetbook/mobile/src/ui/format/wall-clock';
import { navigateBack } from '@fleetbook/mobile/src/ui/screen/back-button';
import { FormScreen } from '@fleetbook/mobile/src/ui/screen/form-screen';
import { Text } from '@fleetbook/mobile/src/ui/text';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { z } from 'zod';

import { createFakeDependencies } from '../../../dev/fakes/mobile/fake-dependencies';

const schema = z.object({
  cargo: z.string().trim().min(1, 'Describe the cargo'),
  weightKg: z.number('Enter the weight'),
  start: z.string('Choose a time'),
  country: z.string(),
});

const VALID_VALUES = { cargo: 'Paper', weightKg: '950', start: '2027-01-12T08:00', country: 'PL' };
const COUNTRIES = ['PL', 'DE', 'CZ', 'SK', 'AT', 'HU', 'LT', 'LV']
  .map((code) => ({ value: code, label: code }))
  .concat({ value: 'TR', label: 'Türkiye' });

function renderForm({ values = {}, timeZone = 'Europe/Warsaw', onSubmit = jest.fn() } = {}) {
  const dependencies = createFakeDependencies();

  function CargoForm() {
    const form = useAppForm({
      defaultValues: { ...VALID_VALUES, ...values },
      schema,
      toInput: (formValues) => ({
        ...formValues,
        weightKg: toNumber(formValues.weightKg),
        start: toTimestamp(formValues.start, timeZone),
      }),
      describeError: () => ({ message: 'No connection' }),
      onSubmit,
    });
    return (
      <form.AppForm>
        <form.DiscardWarning />
        <FormScreen footer={<form.SubmitButton label="Save" secondaryLabel="Save draft" />}>
          <form.AppField name="cargo">{(field) => <field.TextField label="Cargo" />}</form.AppField>
          <form.AppField name="weightKg">
            {(field) => <field.NumberField label="Weight" kind="integer" />}
          </form.AppField>
          <form.AppField name="start">
            {(field) => <field.DateTimeField label="From" timeZone={timeZone} />}
          </form.AppField>
          <form.AppField name="country">
            {(field) => <field.SelectField label="Country" options={COUNTRIES} />}
          </form.AppField>
        </FormScreen>
      </form.AppForm>
    );
  }

  renderRouter(
    { index: () => <Text>Home</Text>, form: CargoForm },
    { wrapper: ({ children }) => <DependenciesContext value={dependencies}>{children}</DependenciesContext> },
  );
  jest.useRealTimers();
  act(() => router.push('/form'));
  return { ...dependencies, onSubmit };
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function waitForInput(onSubmit: jest.Mock) {
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  return onSubmit.mock.calls[0][0];
}

test('submits the converted and parsed values', async () => {
  const { onSubmit } = renderForm({ timeZone: 'Europe/Lisbon' });
  typeText('Cargo', ' Steel ');
  typeText('Weight', '8 000');

  pressButton('Save');

  expect(await waitForInput(onSubmit)).toEqual({
    cargo: 'Steel',
    weightKg: 8000,
    start: '2027-01-12T08:00:00.000Z',
    country: 'PL',
  });
});

test('tells the handler that the secondary button was pressed', async () => {
  const { onSubmit } = renderForm();

  pressButton('Save draft');

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(expect.anything(), 'secondary'));
});

test('shows no error before the first submission', () => {
  renderForm();

  typeText('Cargo', '');

  expect(screen.queryByText('Describe the cargo')).toBeNull();
});

test("shows the schema's message instead of submitting", async () => {
  const { onSubmit } = renderForm({ values: { cargo: '' } });

  pressButton('Save');

  expect(await screen.findByText('Describe the cargo')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('removes an error as soon as the field is corrected', async () => {
  renderForm({ values: { cargo: '' } });
  pressButton('Save');
  await screen.findByText('Describe the cargo');

  typeText('Cargo', 'Steel');

  await waitFor(() => expect(screen.queryByText('Describe the cargo')).toBeNull());
});

test('submits once for a double tap', async () => {
  const { onSubmit } = renderForm();

  pressButton('Save');
  pressButton('Save');

  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test.each([
  ['a field', 'cargo'],
  ['a part of a field', 'start.offset'],
  ['a path without a field', 'orderNumber'],
])("shows the server's message for %s", async (_description, path) => {
  renderForm({ onSubmit: jest.fn().mockRejectedValue({ fieldErrors: { [path]: 'Already in use' } }) });

  pressButton('Save');

  expect(await screen.findByText('Already in use')).toBeOnTheScreen();
});

test.each([
  ['No connection', new Error('Request timed out')],
  ['Already in use', { fieldErrors: { cargo: 'Already in use' } }],
])('submits unchanged values again after %j', async (message, error) => {
  const { onSubmit } = renderForm({ onSubmit: jest.fn().mockRejectedValueOnce(error) });
  pressButton('Save');
  await screen.findByText(message);
  await screen.findByRole('button', { name: 'Save', busy: false });

  pressButton('Save');

  await waitFor(() => expect(onSubmit).toHaveBeenCalledTimes(2));
});

test('echoes a number in the format of the locale on blur', () => {
  renderForm();
  typeText('Weight', '8.000');

  fireEvent(screen.getByLabelText('Weight'), 'blur');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('8,000');
});

test('names the cause when the text is not a number', async () => {
  renderForm();
  typeText('Weight', '8 t');

  pressButton('Save');

  expect(await screen.findByText('Enter a number, such as 120')).toBeOnTheScreen();
});

test("labels a time field whose zone differs from the phone's", () => {
  renderForm({ timeZone: 'Europe/Lisbon' });

  expect(screen.getByText('Lisbon time')).toBeOnTheScreen();
});

test('refuses a time that daylight saving skips', async () => {
  const { datePicker } = renderForm();
  pressButton(/^From/);

  datePicker.pickValue('2027-03-28T02:30');

  expect(await screen.findByText(/That time does not exist/)).toBeOnTheScreen();
});

test('finds an option without its accents', async () => {
  renderForm();
  pressButton(/^Country/);

  typeText('Search', 'turk');

  await waitFor(() => expect(screen.getByRole('radio')).toHaveTextContent('Türkiye'));
});

test('asks before leaving unsaved changes', async () => {
  const { dialogs } = renderForm();
  typeText('Cargo', 'Steel');

  pressButton('Back');

  await waitFor(() => expect(dialogs.getOpenDialog()?.title).toBe('Discard your changes?'));
});

test('leaves when the user discards the changes', async () => {
  const { dialogs } = renderForm();
  typeText('Cargo', 'Steel');
  pressButton('Back');
  await waitFor(() => expect(dialogs.getOpenDialog()).toBeTruthy());

  dialogs.pressButton('Discard');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('leaves without a question after a successful save', async () => {
  renderForm({ onSubmit: jest.fn(async () => navigateBack()) });
  typeText('Cargo', 'Steel');

  pressButton('Save');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
