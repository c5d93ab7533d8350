import { deleteDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { expect, test } from '@playwright/test';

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
import { addOffer, buildWindows } from '../../support/server/capacity-factories';
import { addDraft, createCarrier, createShipper, requestBooking } from '../../support/server/factories';

/** Each test passes its own `dayCount`, later than the default slots of other tests. */
async function createSearch(dayCount, offerInputs = []) {
  const user = await createShipper(server);
  const draft = await addDraft(user, buildWindows(server, dayCount));
  const offers = await Promise.all(
    offerInputs.map(async ({ name, currency = 'EUR', payloadKg = 12_000, ...slot }) => {
      const carrier = await createCarrier(server, { name, currency });
      return { carrier, ...(await addOffer(carrier, draft, { truck: { payloadKg }, slot })) };
    }),
  );
  return { user, draft, offers, path: `/deliveries/${draft.id}/capacity` };
}

const OFFERS = [
  { name: 'Nordtrans', ratePerKm: '1.35', distanceKm: 12 },
  { name: 'Vistula Cargo', ratePerKm: '1.42', payloadKg: 9500, distanceKm: 8, baseName: 'Marki' },
  { name: 'Baltic Haul', ratePerKm: '1.50', payloadKg: 14_000, distanceKm: 96, baseName: 'Mława' },
];

test('booking an offer', async ({ page }) => {
  const { user, path, offers } = await createSearch(40, OFFERS);
  const bookButton = page.getByRole('button', { name: /^Book Nordtrans/ });
  await openApp(page, { user, path });
  await expect(bookButton).toBeVisible();
  await capture(page, 'capacity', 'default');

  await updateSlot(offers[0].carrier, offers[0].slot.id, { ratePerKm: '1.40' });
  await bookButton.click();
  await expect(page.getByText('The price has changed')).toBeVisible();
  await capture(page, 'capacity', 'price-changed');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await updateSlot(offers[1].carrier, offers[1].slot.id, { published: false });
  await page.getByRole('button', { name: /^Book Vistula/ }).click();
  await expect(page.getByText('This truck is no longer offered')).toBeVisible();
  await capture(page, 'capacity', 'refused');

  await holdRequests(page, 'POST /v1/bookings');
  await bookButton.click();
  await capture(page, 'capacity', 'submitting');
});

test('offers in two currencies for a requested delivery', async ({ page }) => {
  const name = 'Międzynarodowe Przedsiębiorstwo Spedycyjno-Transportowe Odra';
  const { user, path, draft, offers } = await createSearch(42, [
    ...OFFERS.slice(0, 2),
    { name, currency: 'PLN', ratePerKm: '5.10', minCharge: '3500' },
  ]);
  await requestBooking(user, draft, offers[0].slot);
  await openApp(page, { user, path });
  await expect(page.getByText('Already requested for this time')).toBeVisible();
  await capture(page, 'capacity', 'requested');

  await page.getByRole('button', { name: 'Withdraw request' }).click();
  await expect(page.getByText('Already requested for this time')).toBeHidden();
  await capture(page, 'capacity', 'currencies');

  await setOffline(page);
  await setNarrowViewport(page);
  await expect(page.getByText(/^Connect to the internet/)).toBeVisible();
  await capture(page, 'capacity', 'offline-narrow');

  await page.setViewportSize({ width: 390, height: 844 });
  await doubleTextSize(page);
  await capture(page, 'capacity', 'large-text');
});

test('no offers', async ({ page }) => {
  const { user, path, draft } = await createSearch(44);
  await openApp(page, { user, path });
  await expect(page.getByText('No trucks available')).toBeVisible();
  await capture(page, 'capacity', 'empty');

  await holdRequests(page, 'GET /v1/deliveries/*/capacity');
  await openApp(page, { user, path });
  await expect(page.getByText('Warsaw → Berlin')).toBeVisible();
  await capture(page, 'capacity', 'loading');

  await failRequests(page, 'GET /v1/deliveries/*/capacity');
  await openApp(page, { user, path });
  await expect(page.getByText('Could not load the offers')).toBeVisible();
  await capture(page, 'capacity', 'error');

  await deleteDelivery(user, draft.id);
  await openApp(page, { user, path });
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture(page, 'capacity', 'gone');

  await openApp(page, await createSearch(-1));
  await expect(page.getByText('The pickup time has passed')).toBeVisible();
  await capture(page, 'capacity', 'window-ended');
});
