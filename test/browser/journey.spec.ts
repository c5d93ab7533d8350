import { toWallClock } from '@fleetbook/mobile/src/ui/format/wall-clock';
import { expect, test } from '@playwright/test';
import { addHours } from 'date-fns';

import {
  chooseTime,
  chooseTown,
  fillFields,
  pressButton,
  signInAsNewUser,
} from '../support/browser/user-steps';

const CARRIER_NAME = 'Morava Trans';
const DRIVER_NAME = 'Karel Novák';

function expectText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function createCompany(page, type, name) {
  await signInAsNewUser(page);
  await pressButton(page, /^Create a company/);
  await page.getByRole('radio', { name: type }).click();
  await fillFields(page, {
    'Company name': name,
    'Tax ID': 'PL5260250274',
    'Street and number': 'Annopol 17',
    'Postal code': '03-236',
    Town: 'Warsaw',
    'Your name': `Manager of ${name}`,
  });
  await pressButton(page, 'Create company');
}

async function setUpFleet(carrier) {
  await pressButton(carrier, 'Add truck');
  await fillFields(carrier, { 'Number plate': '4B2 7731', Payload: '12000' });
  await pressButton(carrier, 'Save truck');

  await pressButton(carrier, 'Add driver');
  await fillFields(carrier, { Name: DRIVER_NAME, 'Licence number': 'EK 482913', Phone: '+420 601 234 567' });
  await pressButton(carrier, 'Save driver');

  await pressButton(carrier, 'Offer a truck');
  await chooseTown(carrier, /^Base/, 'Brno');
  await fillFields(carrier, { 'Rate per km': '1.35', 'Minimum charge': '200' });
  await pressButton(carrier, 'Publish slot');
}

/** Returns the invite code. */
async function inviteDriver(carrier) {
  await carrier.getByRole('radio', { name: 'Drivers', exact: true }).click();
  await pressButton(carrier, new RegExp(DRIVER_NAME));
  await pressButton(carrier, 'Invite to the app');
  const inviteCode = await carrier.getByTestId('invite-code').innerText();
  await pressButton(carrier, 'Close');
  await pressButton(carrier, 'Back');
  return inviteCode;
}

async function joinAsDriver(driver, inviteCode) {
  await signInAsNewUser(driver);
  await pressButton(driver, /^Join with an invite code/);
  await fillFields(driver, { 'Invite code': inviteCode, 'Your name': DRIVER_NAME });
  await pressButton(driver, 'Join company');
  await expectText(driver, 'No jobs right now');
}

async function bookTruck(shipper) {
  await pressButton(shipper, 'New delivery');
  await chooseTown(shipper, /^Pickup,/, 'Brno');
  await pressButton(shipper, 'Done');
  await chooseTown(shipper, /^Drop-off,/, 'Vienna');
  await pressButton(shipper, 'Done');
  await chooseTime(shipper, /^Pickup from/, toWallClock(new Date(), 'Europe/Prague'));
  await chooseTime(shipper, /^Drop-off from/, toWallClock(addHours(new Date(), 4), 'Europe/Vienna'));
  await fillFields(shipper, { Cargo: 'Packaged food', Weight: '8000', Pallets: '18' });
  await shipper.getByRole('radio', { name: 'Rigid' }).click();
  await pressButton(shipper, 'Find capacity');
  await pressButton(shipper, new RegExp(`^Book ${CARRIER_NAME}`));
  await expectText(shipper, /^Reply due by/);
}

async function acceptRequest(carrier) {
  await carrier.getByRole('tab', { name: 'Requests' }).click();
  await pressButton(carrier, /^Accept D-/);
  await carrier.getByRole('radio', { name: DRIVER_NAME }).click();
  await pressButton(carrier, /^Accept for/);
}

async function loadTruck(driver) {
  await pressButton(driver, /Brno, CZ/);
  await pressButton(driver, 'Arrived at pickup');
  await pressButton(driver, 'Continue');
  await pressButton(driver, 'Loaded');
}

async function deliverCargo(driver) {
  await pressButton(driver, 'Arrived at drop-off');
  await pressButton(driver, 'Add proof of delivery');
  await fillFields(driver, { 'Received by': 'J. Weber', Note: 'All 18 pallets, no damage.' });
  await pressButton(driver, 'Delivered');
}

async function measureDistanceToDropoffPx(shipper) {
  const vehicle = await shipper.getByTestId('vehicle-marker-live').boundingBox();
  const dropoff = await shipper.getByTestId('stop-marker-dropoff').boundingBox();
  return Math.hypot(vehicle.x - dropoff.x, vehicle.y - dropoff.y);
}

test('three new users take a delivery from sign-in to Delivered', async ({ context }) => {
  test.slow();
  // Each tab keeps its own sign-in.
  const [shipper, carrier, driver] = [
    await context.newPage(),
    await context.newPage(),
    await context.newPage(),
  ];

  await test.step('the carrier publishes a truck, and its driver joins', async () => {
    await createCompany(carrier, 'Carrier', CARRIER_NAME);
    await setUpFleet(carrier);
    await joinAsDriver(driver, await inviteDriver(carrier));
  });

  await test.step('the shipper books the truck', async () => {
    await createCompany(shipper, 'Shipper', 'Mazovia Foods');
    await bookTruck(shipper);
  });

  await test.step('the carrier accepts', async () => {
    await acceptRequest(carrier);
    await expect(shipper.getByRole('button', { name: `Call ${DRIVER_NAME}` })).toBeVisible();
  });

  await test.step('the shipper sees the loaded truck move', async () => {
    await loadTruck(driver);
    await expectText(shipper, 'In transit');
    const initialDistancePx = await measureDistanceToDropoffPx(shipper);
    await expect.poll(() => measureDistanceToDropoffPx(shipper)).toBeLessThan(initialDistancePx);
  });

  await test.step('the shipper sees the proof of delivery', async () => {
    await deliverCargo(driver);
    // The weekday appears when the test runs across midnight.
    await expectText(shipper, /^Delivered (\w{3} )?\d/);
    await expectText(shipper, 'All 18 pallets, no damage.');
  });
});
