// Builds data through the API only, so Vitest, Jest and Playwright tests can all use it.
// `server` is { url, fetch, clock }. A user is an ApiClient: pass it to the app's route functions.
import { randomUUID } from 'node:crypto';

import { calculatePrice } from '@fleetbook/domain/capacity/price';
import { DRIVER_STATUSES } from '@fleetbook/domain/deliveries/delivery-status';
import { acceptBooking, createBooking } from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { searchCapacity } from '@fleetbook/mobile/src/features/capacity/capacity.api';
import {
  createCompany,
  createInvite,
  getProfile,
  joinCompany,
} from '@fleetbook/mobile/src/features/companies/companies.api';
import { createDelivery, getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { createDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { createSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { createTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import { sendStatusChange } from '@fleetbook/mobile/src/features/tracking/tracking.api';

import { PLACES } from '../../../dev/fakes/server/fixed-places';
import { createClient, signIn } from '../../../dev/sign-in';

/** Returns the ISO timestamp `hours` after the server's current time. */
export function getTimeAfter(server, hours) {
  return new Date((server.clock?.now() ?? new Date()).getTime() + hours * 3_600_000).toISOString();
}

export { createClient };

export async function createUser(server, email = `${randomUUID().slice(0, 13)}@example.com`) {
  return { ...(await signIn(server, email)), server, email };
}

async function addProfile(user) {
  const { member, company } = await getProfile(user);
  return { ...user, member, company };
}

export function buildCompanyInput(overrides = {}) {
  return {
    name: 'Mazovia Foods',
    type: 'shipper',
    taxId: 'PL5260250274',
    currency: 'EUR',
    timeZone: 'Europe/Warsaw',
    address: { street: 'Annopol 17', postalCode: '03-236', city: 'Warsaw', country: 'PL' },
    displayName: 'Ewa Lis',
    ...overrides,
  };
}

/** Returns the admin of a new shipper, with `member` and `company`. */
export async function createShipper(server, overrides = {}) {
  const user = await createUser(server);
  await createCompany(user, buildCompanyInput(overrides));
  return addProfile(user);
}

export function createCarrier(server, overrides = {}) {
  return createShipper(server, {
    name: 'Nordtrans',
    type: 'carrier',
    taxId: 'PL7740001454',
    address: { street: 'Poleczki 23', postalCode: '02-822', city: 'Warsaw', country: 'PL' },
    iban: 'PL61109010140000071219812874',
    displayName: 'Anna Nowak',
    ...overrides,
  });
}

export async function addMember(admin, { role, driverId, displayName = 'Jan Mazur' }) {
  const invite = await createInvite(admin, { role, driverId });
  const user = await createUser(admin.server);
  await joinCompany(user, { inviteCode: invite.code, displayName });
  return addProfile(user);
}

export function addDriverRecord(carrier, overrides = {}) {
  return createDriver(carrier, {
    name: 'Marek Kowal',
    licenceNo: '01234/18/1465',
    phone: '+48 601 234 567',
    ...overrides,
  });
}

/** Returns a signed-in driver. The Driver record's id is `member.driverId`. */
export async function addDriver(carrier, overrides = {}) {
  const record = await addDriverRecord(carrier, overrides);
  return addMember(carrier, { role: 'driver', driverId: record.id, displayName: record.name });
}

let plateNumber = 4820;

export function addTruck(carrier, overrides = {}) {
  plateNumber += 1;
  return createTruck(carrier, {
    plate: `WX ${plateNumber}K`,
    type: 'rigid',
    payloadKg: 12_000,
    ...overrides,
  });
}

/** A published slot in Warsaw, from yesterday for two weeks. */
export function addSlot(carrier, truck, overrides = {}) {
  return createSlot(carrier, {
    truckId: truck.id,
    from: getTimeAfter(carrier.server, -24).slice(0, 10),
    to: getTimeAfter(carrier.server, 14 * 24).slice(0, 10),
    baseLat: PLACES.warsaw.lat,
    baseLng: PLACES.warsaw.lng,
    ratePerKm: '1.35',
    minCharge: '200.00',
    published: true,
    ...overrides,
  });
}

/** Warsaw to Berlin, with pickup in 2 to 6 hours. `pickup` and `dropoff` override single fields. */
export function buildDeliveryInput(server, { pickup, dropoff, ...overrides } = {}) {
  const buildStop = (address, { lat, lng }, startHours, endHours) => ({
    address,
    lat,
    lng,
    windowStart: getTimeAfter(server, startHours),
    windowEnd: getTimeAfter(server, endHours),
  });
  return {
    pickup: { ...buildStop('Annopol 17', PLACES.warsaw, 2, 6), ...pickup },
    dropoff: { ...buildStop('Westhafenstraße 1', PLACES.berlin, 12, 18), ...dropoff },
    cargo: 'Packaged food',
    weightKg: 8000,
    pallets: 18,
    truckType: 'rigid',
    ...overrides,
  };
}

export function addDraft(shipper, overrides = {}) {
  return createDelivery(shipper, buildDeliveryInput(shipper.server, overrides));
}

/** Returns every offer. Tests share a server, so filter the result by the test's own carrier. */
export async function listOffers(shipper, deliveryId, cursor?) {
  const { items, nextCursor } = await searchCapacity(shipper, deliveryId, { limit: 100, cursor });
  return nextCursor === null ? items : [...items, ...(await listOffers(shipper, deliveryId, nextCursor))];
}

export function requestBooking(shipper, delivery, slot) {
  const { price } = calculatePrice(slot, delivery.distanceKm);
  return createBooking(shipper, { deliveryId: delivery.id, slotId: slot.id, expectedPrice: price });
}

/** `given` can hold an existing shipper, carrier, truck or slot, and `deliveryInput` overrides. */
export async function createPendingBooking(server, given = {}) {
  const shipper = given.shipper ?? (await createShipper(server));
  const carrier = given.carrier ?? (await createCarrier(server));
  const truck = given.truck ?? (await addTruck(carrier));
  const draft = await addDraft(shipper, given.deliveryInput);
  const slot =
    given.slot ?? (await addSlot(carrier, truck, { baseLat: draft.pickup.lat, baseLng: draft.pickup.lng }));
  const booking = await requestBooking(shipper, draft, slot);
  return { shipper, carrier, truck, slot, booking, delivery: await getDelivery(shipper, draft.id) };
}

/** Also takes an existing `driver` in `given`. */
export async function createAssignedJob(server, given = {}) {
  const job = await createPendingBooking(server, given);
  const driver = given.driver ?? (await addDriver(job.carrier));
  const booking = await acceptBooking(job.carrier, job.booking.id, { driverId: driver.member.driverId });
  return { ...job, driver, booking, delivery: await getDelivery(job.shipper, job.delivery.id) };
}

export function recordStatus(user, deliveryId, status, overrides = {}) {
  const now = getTimeAfter(user.server, 0);
  const proof =
    status === 'delivered' ? { recipient: 'J. Weber', note: 'All 18 pallets, no damage.' } : undefined;
  return sendStatusChange(user, deliveryId, {
    id: randomUUID(),
    status,
    at: now,
    sentAt: now,
    proof,
    ...overrides,
  });
}

/** A job that the driver has moved to `status`: atPickup, inTransit, atDropoff or delivered. */
export async function createJobInStatus(server, status, given = {}) {
  const job = await createAssignedJob(server, given);
  for (const nextStatus of DRIVER_STATUSES.slice(0, DRIVER_STATUSES.indexOf(status) + 1)) {
    await recordStatus(job.driver, job.delivery.id, nextStatus);
  }
  return { ...job, delivery: await getDelivery(job.shipper, job.delivery.id) };
}
