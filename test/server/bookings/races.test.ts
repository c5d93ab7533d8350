import {
  acceptBooking,
  cancelBooking,
  declineBooking,
  getBooking,
  reassignBooking,
} from '@fleetbook/mobile/src/features/bookings/bookings.api';
import { cancelDelivery, getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { expect, test } from 'vitest';

import { collectOutcomes } from '../../support/server/collect-outcomes';
import {
  addDriverRecord,
  addTruck,
  createAssignedJob,
  createPendingBooking,
  recordStatus,
} from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

/** Either request can win, so each race is run several times. */
const RACE = { repeats: 3 };

async function createRequestWithDriver() {
  const request = await createPendingBooking(server);
  const driver = await addDriverRecord(request.carrier);
  return {
    ...request,
    accept: () => acceptBooking(request.carrier, request.booking.id, { driverId: driver.id }),
  };
}

async function readStates({ shipper, booking }) {
  return [
    (await getDelivery(shipper, booking.deliveryId)).status,
    (await getBooking(shipper, booking.id)).state,
  ];
}

test('an accept that races a withdrawal leaves a draft', RACE, async () => {
  const request = await createRequestWithDriver();

  await collectOutcomes([request.accept(), cancelBooking(request.shipper, request.booking.id)]);

  expect(await readStates(request)).toEqual(['draft', 'cancelled']);
});

test("an accept that races the delivery's cancellation leaves both cancelled", RACE, async () => {
  const request = await createRequestWithDriver();

  await collectOutcomes([request.accept(), cancelDelivery(request.shipper, request.delivery.id)]);

  expect(await readStates(request)).toEqual(['cancelled', 'cancelled']);
});

test('one of an accept and a decline wins', RACE, async () => {
  const request = await createRequestWithDriver();

  const outcomes = await collectOutcomes([
    request.accept(),
    declineBooking(request.carrier, request.booking.id),
  ]);

  expect(outcomes).toEqual(['invalid-transition', 'ok']);
});

test('one of an arrival at pickup and a cancellation wins', RACE, async () => {
  const { shipper, driver, booking } = await createAssignedJob(server);

  const outcomes = await collectOutcomes([
    recordStatus(driver, booking.deliveryId, 'atPickup'),
    cancelBooking(shipper, booking.id),
  ]);

  expect(outcomes).toBeOneOf([
    ['cancellation-too-late', 'ok'],
    ['job-cancelled', 'ok'],
  ]);
});

test('one of two overlapping jobs gets a substitute truck', RACE, async () => {
  const first = await createAssignedJob(server);
  const { carrier } = first;
  const second = await createAssignedJob(server, { carrier });
  const truck = await addTruck(carrier);

  const outcomes = await collectOutcomes(
    [first, second].map(({ booking }) => reassignBooking(carrier, booking.id, { truckId: truck.id })),
  );

  expect(outcomes).toEqual(['ok', 'truck-conflict']);
});
