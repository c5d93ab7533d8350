import { getSlot, listSlots } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { getTruck, listTrucks } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { addCalendarDays } from '@fleetbook/mobile/src/ui/format/wall-clock';
import { fireEvent, screen } from '@testing-library/react-native';

import { dropFirstResponse } from '../support/mobile/drop-first-response';
import { renderApp } from '../support/mobile/render-app';
import { fillField, goOffline, pressButton } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import {
  addDriverRecord,
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
} from '../support/server/factories';

async function createOfferedTruck() {
  const user = await createCarrier(server);
  const truck = await addTruck(user);
  return { user, truck, slot: await addSlot(user, truck) };
}

test('leads a new carrier from the first truck to a driver', async () => {
  await renderApp({ user: await createCarrier(server), path: '/fleet' });
  await pressButton('Add truck');
  await fillField('Number plate', 'wx 4821k');
  await fillField('Payload', '12 000');

  await pressButton('Save truck');

  expect(await screen.findByText('Rigid · 12,000 kg')).toBeOnTheScreen();
  expect(await screen.findByText('Next, add a driver')).toBeOnTheScreen();
});

test("updates a truck's days when another member publishes a slot", async () => {
  const user = await createCarrier(server);
  const truck = await addTruck(user);
  await renderApp({ user, path: '/fleet' });
  await screen.findByText('14 days free');

  await addSlot(user, truck);

  expect(await screen.findByText('14 days offered')).toBeOnTheScreen();
});

test('publishes a slot that continues the last one, at a rate typed as 1,50', async () => {
  const { user, truck, slot } = await createOfferedTruck();
  await renderApp({ user, path: `/trucks/${truck.id}/new-slot` });
  await fillField('Rate per km', '1,50');

  await pressButton('Publish slot');

  await screen.findByText('Slot published');
  expect((await getTruck(user, truck.id)).lastSlot).toMatchObject({
    from: addCalendarDays(slot.to, 1),
    baseName: 'Warsaw',
    ratePerKm: '1.50',
    minCharge: '200.00',
    published: true,
  });
});

test('keeps an edited slot published', async () => {
  const { user, slot } = await createOfferedTruck();
  await renderApp({ user, path: `/slots/${slot.id}` });
  await fillField('Minimum charge', '250');

  await pressButton('Save slot');

  await screen.findByText('Slot saved');
  expect(await getSlot(user, slot.id)).toEqual({ ...slot, minCharge: '250' });
});

test('unpublishes a slot with its switch', async () => {
  const { user, truck } = await createOfferedTruck();
  await renderApp({ user, path: `/trucks/${truck.id}` });

  fireEvent(await screen.findByRole('switch'), 'valueChange', false);

  expect(await screen.findByText('Free today')).toBeOnTheScreen();
});

test('deletes a slot with unsaved edits and returns to the truck', async () => {
  const { user, truck } = await createOfferedTruck();
  const app = await renderApp({ user, path: `/trucks/${truck.id}` });
  fireEvent.press(await screen.findByText(/^Warsaw ·/));
  await fillField('Minimum charge', '250');
  await pressButton('Delete slot');

  await pressButton('Delete');

  await app.waitForPathname(`/trucks/${truck.id}`);
  expect((await listSlots(user)).items).toEqual([]);
});

test('names the job that prevents archiving a truck', async () => {
  const { carrier, truck, delivery } = await createAssignedJob(server);
  await renderApp({ user: carrier, path: `/trucks/${truck.id}` });
  await pressButton('Archive truck');

  await pressButton('Archive');

  expect(await screen.findByText(new RegExp(`once ${delivery.reference} is delivered`))).toBeOnTheScreen();
});

test('shows the invite code of a driver without the app', async () => {
  const user = await createCarrier(server);
  const driver = await addDriverRecord(user);
  await renderApp({ user, path: `/drivers/${driver.id}` });

  fireEvent.press(await screen.findByRole('button', { name: 'Invite to the app', busy: false }));

  expect(await screen.findByTestId('invite-code')).toBeOnTheScreen();
});

test('saves the edits of a new truck that follow a lost response', async () => {
  const user = await createCarrier(server);
  await renderApp({ user, path: '/trucks/new', dependencies: { fetch: dropFirstResponse('/v1/trucks') } });
  await fillField('Number plate', 'WX 4821K');
  await fillField('Payload', '1200');
  await pressButton('Save truck');
  await screen.findByText('No connection');

  await fillField('Payload', '12000');
  await pressButton('Save truck');

  await screen.findByText('WX 4821K added');
  expect((await listTrucks(user)).items).toMatchObject([{ payloadKg: 12_000 }]);
});

test('opens a listed truck offline that was never opened before', async () => {
  const { user, truck } = await createOfferedTruck();
  const app = await renderApp({ user, path: '/fleet' });
  const card = await screen.findByText(truck.plate);
  goOffline(app);

  fireEvent.press(card);

  expect(await screen.findByRole('button', { name: 'Edit truck' })).toBeOnTheScreen();
});

test('opens a listed driver offline that was never opened before', async () => {
  const user = await createCarrier(server);
  const driver = await addDriverRecord(user);
  const app = await renderApp({ user, path: '/fleet?list=drivers' });
  const card = await screen.findByText(driver.name);
  goOffline(app);

  fireEvent.press(card);

  expect(await screen.findByText(driver.licenceNo)).toBeOnTheScreen();
});
