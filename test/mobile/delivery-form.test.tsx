import { getDelivery, listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PLACES } from '../../dev/fakes/server/fixed-places';
import { dropFirstResponse } from '../support/mobile/drop-first-response';
import { renderApp } from '../support/mobile/render-app';
import { fillField, goOffline, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { addDraft, createAssignedJob, createShipper } from '../support/server/factories';

async function selectTown(stopLabel, query, town) {
  await pressButton(`${stopLabel}, Town or address`);
  await fillField('Town or address', query);
  fireEvent.press(await screen.findByText(town));
  await screen.findByLabelText('Street and number');
}

async function pickTime(app, label, wallClock) {
  await pressButton(new RegExp(`^${label},`));
  await act(async () => app.dependencies.datePicker.pickValue(wallClock));
}

async function openNewDelivery(dependencies?) {
  const shipper = await createShipper(server);
  const app = await renderApp({ user: shipper, dependencies });
  await pressButton('New delivery');
  return { shipper, app };
}

async function fillRequiredFields() {
  await selectTown('Pickup', 'lodz', 'Łódź');
  await pressButton('Done');
  await selectTown('Drop-off', 'wars', 'Warsaw');
  await pressButton('Done');
  await fillField('Cargo', 'Steel coils');
  await fillField('Weight', '8000');
}

async function openDraft(overrides?) {
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper, overrides);
  const app = await renderApp({ user: shipper, path: `/deliveries/${draft.id}/edit` });
  return { shipper, draft, app };
}

async function saveDraft(shipper) {
  await pressButton('Save draft');
  await screen.findByText('Draft D-1001 saved');
  return (await listDeliveries(shipper)).items;
}

test('lists a draft that was saved with the suggested times', async () => {
  const { app } = await openNewDelivery();
  await fillRequiredFields();

  await pressButton('Save draft');

  await app.waitForPathname('/deliveries');
  expect(await screen.findByText('Steel coils · 8,000 kg')).toBeOnTheScreen();
});

test('opens the capacity search for a new delivery', async () => {
  await openNewDelivery();
  await fillRequiredFields();

  await pressButton('Find capacity');

  expect(await screen.findByText('Łódź → Warsaw')).toBeOnTheScreen();
});

test('names each missing field', async () => {
  await openNewDelivery();

  await pressButton('Find capacity');

  expect(await screen.findAllByText('Enter the address')).toHaveLength(2);
  expect(screen.getByText('Describe the cargo')).toBeOnTheScreen();
  expect(screen.getByText('Enter the weight')).toBeOnTheScreen();
});

test('saves the edits that follow a lost response, in one delivery', async () => {
  const { shipper } = await openNewDelivery({ fetch: dropFirstResponse('/v1/deliveries') });
  await fillRequiredFields();
  await pressButton('Save draft');
  await screen.findByText('No connection');
  await fillField('Cargo', 'Timber');

  expect(await saveDraft(shipper)).toMatchObject([{ cargo: 'Timber' }]);
});

test('moves the suggested times along with the pickup', async () => {
  const { app } = await openNewDelivery();

  await pickTime(app, 'Pickup from', '2090-03-06T09:00');

  expect(screen.getByRole('button', { name: /^Pickup until, .*6 Mar 2090, 13:00$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Drop-off until, .*6 Mar 2090, 19:00$/ })).toBeOnTheScreen();
});

test('keeps a chosen drop-off time when the pickup moves', async () => {
  const { app } = await openNewDelivery();
  await pickTime(app, 'Drop-off from', '2090-03-09T10:00');

  await pickTime(app, 'Pickup from', '2090-03-06T09:00');

  expect(screen.getByRole('button', { name: /^Drop-off from, .*9 Mar 2090, 10:00$/ })).toBeOnTheScreen();
});

test('keeps the street line of a whole address', async () => {
  // The test server's geocoder knows towns only.
  const places = { items: [{ ...PLACES.warsaw, street: 'Annopol 17' }], nextCursor: null };
  const fetch = async (url, options) =>
    url.includes('/v1/places')
      ? { ok: true, status: 200, json: async () => places }
      : server.fetch(url, options);
  await openNewDelivery({ fetch });
  await pressButton('Pickup, Town or address');
  await fillField('Town or address', 'Annopol 17, 03-236 Warszawa');

  fireEvent.press(await screen.findByText('Annopol 17, Warsaw'));

  expect(await screen.findByRole('button', { name: 'Pickup, Annopol 17, Warsaw' })).toBeOnTheScreen();
});

test('says when no place matches', async () => {
  await openNewDelivery();
  await pressButton('Pickup, Town or address');

  await fillField('Town or address', 'Atlantis');

  expect(await screen.findByText('No place found')).toBeOnTheScreen();
});

test('keeps the input and says why it cannot be saved offline', async () => {
  const { app } = await openNewDelivery();
  await fillField('Cargo', 'Steel coils');

  goOffline(app);

  expect(await screen.findByText('Connect to the internet to save this delivery.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cargo')).toHaveDisplayValue('Steel coils');
});

test('asks before discarding the input', async () => {
  await openNewDelivery();
  await fillField('Cargo', 'Steel coils');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each(['8 000', '8,000', '8.000'])('saves the weight %j as 8,000 kg', async (text) => {
  const { shipper } = await openDraft({ weightKg: 500 });

  await fillField('Weight', text);

  expect(await saveDraft(shipper)).toMatchObject([{ weightKg: 8000 }]);
});

test('takes 08:00 for a stop in Lisbon as Lisbon time, and labels it', async () => {
  const { shipper, app } = await openDraft({ dropoff: { lat: PLACES.lisbon.lat, lng: PLACES.lisbon.lng } });

  await pickTime(app, 'Drop-off from', '2090-01-10T08:00');

  expect(screen.getAllByText('Lisbon time')).toHaveLength(2);
  expect(await saveDraft(shipper)).toMatchObject([{ dropoff: { windowStart: '2090-01-10T08:00:00.000Z' } }]);
});

test('refuses 02:30 in Warsaw on the night when the clocks go forward', async () => {
  const { app } = await openDraft();

  await pickTime(app, 'Pickup from', '2027-03-28T02:30');

  expect(screen.getByText('That time does not exist: the clocks go forward then')).toBeOnTheScreen();
});

test('saves the street line and the moved pin', async () => {
  const { shipper } = await openDraft();
  await pressButton('Pickup, Annopol 17, Warsaw');

  await fillField('Street and number', 'Marywilska 26');
  fireEvent(screen.getByTestId('map'), 'centerChange', { lat: 52.31, lng: 21.01 });
  await pressButton('Done');

  expect(await saveDraft(shipper)).toMatchObject([
    { pickup: { address: 'Marywilska 26', city: 'Warsaw', lat: 52.31, isTownCentre: false } },
  ]);
});

test('refuses a pin in another town', async () => {
  await openDraft();
  await pressButton('Pickup, Annopol 17, Warsaw');

  fireEvent(await screen.findByTestId('map'), 'centerChange', PLACES.lodz);

  expect(await screen.findByText(/^The pin is far from Warsaw/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('deletes an edited draft after one question', async () => {
  const { app } = await openDraft();
  await fillField('Cargo', 'Timber');
  await pressButton('Delete draft');

  act(() => app.dependencies.dialogs.pressButton('Delete draft'));

  expect(await screen.findByText('No deliveries yet')).toBeOnTheScreen();
});

test('offers only contacts and notes after booking, and saves them', async () => {
  const { shipper, delivery } = await createAssignedJob(server);
  await renderApp({ user: shipper, path: `/deliveries/${delivery.id}/edit` });
  await fillField('Drop-off notes for the driver', 'Dock 4');
  expect(screen.queryByLabelText('Weight')).toBeNull();

  await pressButton('Save changes');

  await screen.findByText('Contacts and notes saved');
  expect(await getDelivery(shipper, delivery.id)).toMatchObject({ dropoff: { notes: 'Dock 4' } });
});
