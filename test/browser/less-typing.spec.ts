import { listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from '@playwright/test';

import { openApp } from '../support/browser/open-app';
import { server } from '../support/running-server';
import {
  addDraft,
  addSlot,
  addTruck,
  createCarrier,
  createJobInStatus,
  createShipper,
} from '../support/server/factories';

const bookFirstOffer = (page) =>
  page
    .getByRole('button', { name: /^Book(?! next)/ })
    .first()
    .click();

test('repeats a delivery from the list to a sent request in four taps', async ({ page }) => {
  const { shipper } = await createJobInStatus(server, 'delivered');
  await openApp(page, { user: shipper, path: '/deliveries' });

  await page.getByRole('radio', { name: 'Delivered' }).click();
  await page.getByText('D-1001').click();
  await page.getByRole('button', { name: 'Repeat delivery' }).click();
  await bookFirstOffer(page);

  await expect(page.getByText('Request sent to')).toBeVisible();
  expect((await listDeliveries(shipper, { group: 'requested' })).items).toMatchObject([
    { reference: 'D-1002' },
  ]);
});

test('leads from a booked draft to the offers of the next one', async ({ page }) => {
  const [shipper, carrier] = [await createShipper(server), await createCarrier(server)];
  await addSlot(carrier, await addTruck(carrier));
  const [first, second] = [await addDraft(shipper), await addDraft(shipper)];
  await openApp(page, { user: shipper, path: `/deliveries/${first.id}/capacity` });
  await bookFirstOffer(page);

  await page.getByRole('button', { name: 'Book next draft' }).click();

  await expect(page).toHaveURL(`/deliveries/${second.id}/capacity`);
});

test('fills a stop and its contact from an earlier stop', async ({ page }) => {
  const shipper = await createShipper(server);
  await addDraft(shipper, { pickup: { contactName: 'Darek Mróz' } });
  await openApp(page, { user: shipper, path: '/deliveries/new' });
  await page.getByRole('button', { name: /^Pickup(,|$)/ }).click();

  await page.getByText('Annopol 17, Warsaw').click();

  await expect(page.getByLabel('Pickup contact name')).toHaveValue('Darek Mróz');
});
