import { setCarrierPreference } from '@fleetbook/mobile/src/features/carriers/carriers.api';
import { handBackBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { addCalendarDays, toCalendarDate } from '@fleetbook/mobile/src/ui/format/wall-clock';
import { expect, test } from '@playwright/test';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { capture } from '../../support/browser/capture';
import { openApp } from '../../support/browser/open-app';
import {
  doubleTextSize,
  failRequests,
  holdRequests,
  setNarrowViewport,
  setOffline,
} from '../../support/browser/screen-states';
import { server } from '../../support/running-server';
import { addOffer } from '../../support/server/capacity-factories';
import {
  addDraft,
  addSlot,
  addTruck,
  createAssignedJob,
  createCarrier,
  createPendingBooking,
  createShipper,
  requestBooking,
} from '../../support/server/factories';
import { addCarrierHistory, buildLane, createReturnLoad } from '../../support/server/matching-factories';
import { createRecordedTransfer } from '../../support/server/payment-factories';

const LONG_NAME = 'Międzynarodowe Przedsiębiorstwo Spedycyjno-Transportowe Odra';

async function createRatedCarrier(name, history) {
  const carrier = await createCarrier(server, { name });
  await addCarrierHistory(carrier, history);
  return carrier;
}

test('offers with records, and the carrier behind one', async ({ page }) => {
  const [nordtrans, vistula, baltic] = await Promise.all([
    createRatedCarrier('Nordtrans', { onTimeCount: 5 }),
    createRatedCarrier('Vistula Cargo', { onTimeCount: 4, lateCount: 1 }),
    createCarrier(server, { name: 'Baltic Haul' }),
  ]);
  const { booking } = await createAssignedJob(server, { carrier: baltic });
  await handBackBooking(baltic, booking.id, { reason: 'Breakdown' });
  const { shipper: user, draft } = await createReturnLoad(server, {
    carrier: vistula,
    slot: { ratePerKm: '1.42' },
  });
  await addOffer(nordtrans, draft, {
    truck: { palletCapacity: 18 },
    slot: { distanceKm: 12, baseName: 'Bernau' },
  });
  await addOffer(baltic, draft, { slot: { distanceKm: 96, ratePerKm: '1.50', baseName: 'Prenzlau' } });
  await openApp(page, { user, path: `/deliveries/${draft.id}/capacity` });
  await expect(page.getByText('Return load').first()).toBeVisible();
  await capture(page, 'capacity', 'records');

  await page.getByRole('button', { name: /^Vistula Cargo/ }).click();
  await expect(page.getByText('Tax ID')).toBeVisible();
  await capture(page, 'carrier', 'default');

  await page.getByRole('radio', { name: /^Preferred/ }).click();
  await expect(page.getByText('Marked as preferred')).toBeVisible();
  await capture(page, 'carrier', 'done');

  await openApp(page, { user, path: `/deliveries/${draft.id}/capacity` });
  await page.getByRole('radio', { name: 'Most on time' }).click();
  await expect(page.getByText('Other carriers')).toBeVisible();
  await capture(page, 'capacity', 'preferred');

  await setNarrowViewport(page);
  await doubleTextSize(page);
  await page.getByRole('button', { name: /^Book Vistula/ }).scrollIntoViewIfNeeded();
  await capture(page, 'capacity', 'records-large-text');

  await page.setViewportSize({ width: 390, height: 844 });
  await setCarrierPreference(user, baltic.company.id, 'blocked');
  await openApp(page, { user, path: '/carriers' });
  await expect(page.getByText('Blocked')).toBeVisible();
  await capture(page, 'carriers', 'default');
});

test('states of the carrier screens', async ({ page }) => {
  const [user, carrier] = await Promise.all([
    createShipper(server),
    createCarrier(server, { name: LONG_NAME }),
  ]);
  const path = `/carriers/${carrier.company.id}`;
  await openApp(page, { user, path: '/carriers' });
  await expect(page.getByText('No carriers marked yet')).toBeVisible();
  await capture(page, 'carriers', 'empty');

  await openApp(page, { user, path: `/carriers/${crypto.randomUUID()}` });
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture(page, 'carrier', 'gone');

  const releaseRequests = await holdRequests(page, 'GET /v1/carriers/*');
  await openApp(page, { user, path });
  await expect(page.getByRole('heading', { name: 'Carrier' })).toBeVisible();
  await capture(page, 'carrier', 'loading');

  await releaseRequests();
  await openApp(page, { user, path });
  await expect(page.getByText('Tax ID')).toBeVisible();
  await setOffline(page);
  await setNarrowViewport(page);
  await capture(page, 'carrier', 'new-offline-narrow');

  await doubleTextSize(page);
  await capture(page, 'carrier', 'large-text');
});

test('an empty search with hints', async ({ page }) => {
  const [user, carrier] = await Promise.all([createShipper(server), createCarrier(server)]);
  const draft = await addDraft(user, buildLane(server, PLACES.munich, PLACES.vienna, 24 * 61));
  const nextDay = addCalendarDays(toCalendarDate(draft.pickup.windowStart, draft.pickup.timeZone), 1);
  const laterOffer = { slot: { from: nextDay, to: nextDay } };
  const offers = [
    laterOffer,
    laterOffer,
    laterOffer,
    { truck: { payloadKg: 7500 } },
    { truck: { payloadKg: 5000 } },
    { truck: { type: 'tractor' } },
  ];
  await Promise.all(offers.map((offer) => addOffer(carrier, draft, offer)));
  const path = `/deliveries/${draft.id}/capacity`;

  const restoreRequests = await failRequests(page, 'GET /v1/deliveries/*/capacity-hints');
  await openApp(page, { user, path });
  await expect(page.getByText('Could not load the suggestions')).toBeVisible();
  await capture(page, 'capacity-hints', 'error');

  await restoreRequests();
  await openApp(page, { user, path });
  await expect(page.getByText('3 trucks are free a day later')).toBeVisible();
  await capture(page, 'capacity-hints', 'default');

  await page.getByRole('switch', { name: 'Tell me when a truck is available' }).click();
  await expect(page.getByText('On. You will be notified once')).toBeVisible();
  await capture(page, 'capacity-hints', 'alert-on');

  await page.getByText('3 trucks are free a day later').click();
  await expect(page.getByRole('button', { name: /^Book Nordtrans/ })).toHaveCount(3);
  await capture(page, 'capacity-hints', 'done');
});

test('a return load from a prompt payer', async ({ page }) => {
  // Prague keeps this truck out of the offers for Berlin above.
  const { lat, lng } = PLACES.prague;
  const { shipper, carrier, slot } = await createReturnLoad(server, { jobInput: { dropoff: { lat, lng } } });
  await Promise.all([1, 2, 3].map(() => createRecordedTransfer(server, { shipper })));
  const draft = await addDraft(shipper, buildLane(server, PLACES.dresden, PLACES.warsaw, 22));
  await requestBooking(shipper, draft, slot);
  const truck = await addTruck(carrier, { type: 'reefer' });
  const deliveryInput = {
    truckType: 'reefer',
    minTemperatureC: -25,
    maxTemperatureC: -18,
    cargo: 'Frozen berries',
  };
  await createPendingBooking(server, { carrier, truck, deliveryInput });

  await openApp(page, { user: carrier, path: '/requests' });
  await expect(page.getByText(/^Return load/)).toBeVisible();
  await capture(page, 'requests', 'insights');

  await openApp(page, { user: carrier, path: `/deliveries/${draft.id}` });
  await expect(page.getByText(/^Return load/)).toBeVisible();
  await capture(page, 'requests', 'insights-detail');

  await openApp(page, { user: shipper, path: `/deliveries/${draft.id}` });
  await page.getByText('About the carrier').click();
  await expect(page.getByText('On Fleetbook since')).toBeVisible();
  await capture(page, 'carrier', 'new');
});

test('load fit in the forms and for the driver', async ({ page }) => {
  const carrier = await createCarrier(server);
  const truck = await addTruck(carrier, { type: 'reefer', palletCapacity: 33 });
  const slot = await addSlot(carrier, truck, { acceptsReturnLoads: true });
  const deliveryInput = { truckType: 'reefer', minTemperatureC: 2, maxTemperatureC: 8, cargo: 'Dairy' };
  const { shipper, driver, delivery } = await createAssignedJob(server, {
    carrier,
    truck,
    slot,
    deliveryInput,
  });

  await openApp(page, { user: driver, path: `/trips/${delivery.id}` });
  await expect(page.getByText(/^Keep at/)).toBeVisible();
  await capture(page, 'load-fit', 'driver');

  await openApp(page, { user: carrier, path: `/trucks/${truck.id}/edit` });
  await expect(page.getByLabel('Pallet capacity')).toHaveValue('33');
  await capture(page, 'load-fit', 'truck-form');

  await openApp(page, { user: carrier, path: `/slots/${slot.id}` });
  await expect(page.getByRole('switch', { name: 'Offer for return loads' })).toBeChecked();
  await capture(page, 'load-fit', 'slot-form');

  const draft = await addDraft(shipper, deliveryInput);
  await openApp(page, { user: shipper, path: `/deliveries/${draft.id}/edit` });
  await page.getByRole('radio', { name: 'Frozen' }).click();
  await page.getByLabel('Order number').scrollIntoViewIfNeeded();
  await capture(page, 'load-fit', 'temperature');

  await page.getByLabel('Highest temperature').fill('-28');
  await page.getByRole('button', { name: 'Find capacity' }).click();
  await expect(page.getByText('Choose -25 °C or higher')).toBeVisible();
  await capture(page, 'load-fit', 'temperature-invalid');
});
