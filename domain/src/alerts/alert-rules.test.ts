import { describe, expect, test } from 'vitest';

import { evaluateAlerts } from './alert-rules';

const NOW = new Date('2027-01-11T12:00:00Z');

function getTimeAfter(minutes) {
  return new Date(NOW.getTime() + minutes * 60_000).toISOString();
}

function buildEvent(type, minutes, overrides = {}) {
  return { type, at: getTimeAfter(minutes), bookingId: 'booking', problem: null, ...overrides };
}

/** A truck in transit at the gate of its drop-off, so that its estimate is now. Times are minutes from now. */
function buildDelivery({
  dropoffEnd = 600,
  pickupEnd = -60,
  positionAt = 0,
  loadedAt = -120,
  events = [],
  ...overrides
} = {}) {
  const gate = { lat: 52, lng: 13 };
  return {
    status: 'inTransit',
    truckType: 'rigid',
    distanceKm: 70,
    bookingId: 'booking',
    pickup: { country: 'PL', windowStart: getTimeAfter(-180), windowEnd: getTimeAfter(pickupEnd) },
    dropoff: { ...gate, country: 'DE', windowEnd: getTimeAfter(dropoffEnd) },
    lastPos: { ...gate, at: getTimeAfter(positionAt) },
    timeline: [buildEvent('atPickup', loadedAt), buildEvent('inTransit', loadedAt), ...events],
    alerts: [],
    hasDriverApp: true,
    ...overrides,
  };
}

function evaluateJob(options) {
  return evaluateAlerts(buildDelivery(options), NOW);
}

describe('late', () => {
  test.each([
    ['does not start 9 minutes after the window', { dropoffEnd: -9 }, []],
    ['starts 10 minutes after the window', { dropoffEnd: -10 }, ['late']],
    [
      'continues while the estimate is 1 minute after the window',
      { dropoffEnd: -1, alerts: ['late'] },
      ['late'],
    ],
    ['ends when the estimate is within the window', { dropoffEnd: 0, alerts: ['late'] }, []],
    ['starts at pickup when the drive no longer fits', { status: 'atPickup', dropoffEnd: 45 }, ['late']],
    [
      'starts without an estimate once the window has passed',
      { lastPos: null, hasDriverApp: false, dropoffEnd: -10 },
      ['late'],
    ],
    ['continues when the estimate is lost', { positionAt: -10, alerts: ['late'] }, ['late']],
    ['ends on arrival', { status: 'atDropoff', dropoffEnd: -60, alerts: ['late'] }, []],
  ])('%s', (_title, options, expected) => {
    expect(evaluateJob(options)).toEqual(expected);
  });
});

describe('pickupMissed', () => {
  test.each([
    ['does not start within the window', { status: 'assigned', pickupEnd: 1 }, []],
    ['starts when the window ends', { status: 'assigned', pickupEnd: 0 }, ['pickupMissed']],
    ['also starts for a job without a driver', { status: 'booked' }, ['pickupMissed']],
    ['does not start for a request', { status: 'requested' }, []],
    ['ends on arrival', { status: 'atPickup', alerts: ['pickupMissed'] }, []],
  ])('%s', (_title, options, expected) => {
    expect(evaluateJob(options)).toEqual(expected);
  });
});

describe('silent', () => {
  test.each([
    ['does not start after 29 minutes', { positionAt: -29 }, []],
    ['starts after 30 minutes', { positionAt: -30 }, ['silent']],
    ['starts for a trip that never sent a position', { lastPos: null }, ['silent']],
    ['counts from loading', { positionAt: -60, loadedAt: -29 }, []],
    ['counts from a handover', { positionAt: -60, events: [buildEvent('driverChanged', -29)] }, []],
    ['does not start at a stop', { status: 'atPickup', positionAt: -60 }, []],
    ['does not start for a driver without the app', { lastPos: null, hasDriverApp: false }, []],
    ['continues when only an old position arrives', { positionAt: -20, alerts: ['silent'] }, ['silent']],
    ['ends with a live position', { positionAt: -1, alerts: ['silent'] }, []],
  ])('%s', (_title, options, expected) => {
    expect(evaluateJob(options)).toEqual(expected);
  });
});

describe('problem', () => {
  const buildReport = (type, overrides?) =>
    buildEvent('problemReported', -20, { problem: { type }, ...overrides });
  const arrival = buildEvent('atDropoff', -10);
  const resolution = buildEvent('problemResolved', -10);

  test.each([
    ['starts with a report', { events: [buildReport('delay')] }, ['problem']],
    ['ends for a breakdown with the next status', { events: [buildReport('breakdown'), arrival] }, []],
    ['continues for damage after the next status', { events: [buildReport('damage'), arrival] }, ['problem']],
    ['ends when an office resolves it', { events: [buildReport('damage'), resolution] }, []],
    ['starts again with a later report', { events: [resolution, buildReport('damage')] }, ['problem']],
    ['ends with the job', { status: 'delivered', events: [buildReport('damage')] }, []],
    ['ignores an earlier booking', { events: [buildReport('damage', { bookingId: 'earlier' })] }, []],
  ])('%s', (_title, options, expected) => {
    expect(evaluateJob(options)).toEqual(expected);
  });
});
