import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { getSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/mobile/render-app';
import { chooseOption, fillField } from '../support/mobile/user-steps';
import { server } from '../support/running-server';
import { addOffer } from '../support/server/capacity-factories';
import { addDraft, addSlot, addTruck, createCarrier, createShipper } from '../support/server/factories';
import { createIsolatedSearch } from '../support/server/matching-factories';

function openSearch({ shipper, draft }) {
  return renderApp({ user: shipper, path: `/deliveries/${draft.id}/capacity` });
}

test('lists a truck of another type after one tap on the hint', async () => {
  const search = await createIsolatedSearch(server);
  await addOffer(search.carrier, search.draft, { truck: { type: 'tractor' } });
  await openSearch(search);

  fireEvent.press(await screen.findByText('Change the truck type to Tractor'));

  expect(await screen.findByRole('button', { name: /^Book Nordtrans/ })).toBeEnabled();
});

test('turns the alert on from an empty search', async () => {
  const search = await createIsolatedSearch(server);
  await openSearch(search);

  fireEvent(await screen.findByLabelText('Tell me when a truck is available'), 'valueChange', true);

  await waitFor(async () =>
    expect((await getDelivery(search.shipper, search.draft.id)).hasCapacityAlert).toBe(true),
  );
});

test('removes the offer of a carrier that is blocked from its details', async () => {
  const search = await createIsolatedSearch(server);
  await addOffer(search.carrier, search.draft);
  await openSearch(search);
  fireEvent.press(await screen.findByText('Nordtrans'));

  await chooseOption(/^Blocked/);
  await screen.findByText('Marked as blocked');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('1 truck is from a carrier you blocked')).toBeOnTheScreen();
});

test('saves a temperature range that is typed with signs', async () => {
  const shipper = await createShipper(server);
  const draft = await addDraft(shipper, { truckType: 'reefer' });
  const app = await renderApp({ user: shipper, path: `/deliveries/${draft.id}/edit` });
  await fillField('Lowest temperature', '–2');
  fireEvent.changeText(screen.getByLabelText('Highest temperature'), '+4');

  fireEvent.press(screen.getByRole('button', { name: 'Find capacity' }));

  await app.waitForPathname(`/deliveries/${draft.id}/capacity`);
  expect(await getDelivery(shipper, draft.id)).toMatchObject({ minTemperatureC: -2, maxTemperatureC: 4 });
});

test('offers a slot for return loads', async () => {
  const carrier = await createCarrier(server);
  const slot = await addSlot(carrier, await addTruck(carrier));
  await renderApp({ user: carrier, path: `/slots/${slot.id}` });
  fireEvent(await screen.findByLabelText('Offer for return loads'), 'valueChange', true);

  fireEvent.press(screen.getByRole('button', { name: /^Save/ }));

  await waitFor(async () => expect((await getSlot(carrier, slot.id)).acceptsReturnLoads).toBe(true));
});
