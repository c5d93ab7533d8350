import { randomUUID } from 'node:crypto';

import { getNextDriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import * as bookings from '@fleetbook/mobile/src/features/bookings/bookings.api';
import * as counterOffers from '@fleetbook/mobile/src/features/bookings/counter-offer.api';
import * as companies from '@fleetbook/mobile/src/features/companies/companies.api';
import * as deliveries from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { updateDriver } from '@fleetbook/mobile/src/features/fleet/drivers.api';
import { deleteSlot } from '@fleetbook/mobile/src/features/fleet/slots.api';
import { updateTruck } from '@fleetbook/mobile/src/features/fleet/trucks.api';
import * as invoices from '@fleetbook/mobile/src/features/invoices/invoices.api';
import * as payments from '@fleetbook/mobile/src/features/payments/payments.api';
import { closeTrip, undoArrival } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { sweepAlerts } from '@fleetbook/server/features/alerts/alerts.jobs';
import { sweepUnansweredRequests } from '@fleetbook/server/features/bookings/bookings.jobs';
import { sweepOverdueInvoices } from '@fleetbook/server/features/invoices/invoices.jobs';

import { TEST_CARDS } from '../../../dev/fakes/server/test-cards';
import { addSlot, getTimeAfter, recordStatus, requestBooking } from '../../support/server/factories';
import { postPings } from '../../support/server/tracking-factories';

// An action gets the `fixture`, a `job` as it was before the round, and `pick`, which chooses an item at random.

function advanceTrip(user, job) {
  return recordStatus(user, job.id, getNextDriverStatus(job.status) ?? 'atPickup');
}

/** The driver who had the job, or any driver, who may be receiving it in the same round. */
function pickDriver({ drivers }, job, pick) {
  return pick([...drivers, ...drivers.filter(({ driverId }) => driverId === job.driverId)]).user;
}

function getPaymentKey(job) {
  return { id: job.paymentId ?? randomUUID(), invoiceId: job.invoiceId };
}

/** Runs a sweep as if `hours` had passed, while the requests keep the present time. */
function runSweep({ server }, sweep, hours) {
  return sweep({ ...server.context, clock: { now: () => new Date(getTimeAfter(server, hours)) } });
}

export const JOB_ACTIONS = {
  book: ({ dispatcher, trucks }, job, pick) => requestBooking(dispatcher, job, pick(trucks).slot),
  edit: ({ shipper }, job) => deliveries.updateDelivery(shipper, job.id, { pickup: { notes: randomUUID() } }),
  deleteDraft: ({ shipper }, job) => deliveries.deleteDelivery(shipper, job.id),
  cancelDelivery: ({ shipper }, job) => deliveries.cancelDelivery(shipper, job.id),
  withdraw: ({ dispatcher }, job) => bookings.cancelBooking(dispatcher, job.bookingId),
  accept: ({ manager, drivers }, job, pick) =>
    bookings.acceptBooking(manager, job.bookingId, { driverId: pick(drivers).driverId }),
  decline: ({ carrier }, job) => bookings.declineBooking(carrier, job.bookingId, {}),
  counter: ({ manager, drivers }, job, pick) =>
    counterOffers.createCounterOffer(manager, job.bookingId, {
      price: '999.00',
      driverId: pick(drivers).driverId,
    }),
  acceptCounter: ({ dispatcher }, job) => counterOffers.acceptCounterOffer(dispatcher, job.bookingId),
  declineCounter: ({ shipper }, job) => counterOffers.declineCounterOffer(shipper, job.bookingId),
  handBack: ({ carrier }, job) => bookings.handBackBooking(carrier, job.bookingId, { reason: 'No truck.' }),
  raiseAlerts: (fixture) => runSweep(fixture, sweepAlerts, 20),
  expire: (fixture) => runSweep(fixture, sweepUnansweredRequests, 30),
  reassign: ({ carrier, drivers, trucks }, job, pick) =>
    bookings.reassignBooking(carrier, job.bookingId, {
      driverId: pick(drivers).driverId,
      truckId: pick([undefined, pick(trucks).truck.id]),
    }),
  advanceAsDriver: (fixture, job, pick) => advanceTrip(pickDriver(fixture, job, pick), job),
  advanceAsManager: ({ manager }, job) => advanceTrip(manager, job),
  ping: (fixture, job, pick) => postPings({ driver: pickDriver(fixture, job, pick), delivery: job }),
  undoArrival: ({ carrier }, job) => undoArrival(carrier, job.id),
  closeTrip: ({ carrier }, job) => closeTrip(carrier, job.id, { reason: 'The truck broke down.' }),
  createInvoice: ({ manager }, job) => invoices.createInvoice(manager, { bookingId: job.bookingId }),
  deleteInvoice: ({ carrier }, job) => invoices.deleteInvoice(carrier, job.invoiceId),
  issue: ({ manager }, job) => invoices.issueInvoice(manager, job.invoiceId),
  voidInvoice: ({ carrier }, job) => invoices.voidInvoice(carrier, job.invoiceId),
  markOverdue: (fixture) => runSweep(fixture, sweepOverdueInvoices, 20 * 24),
  pay: ({ dispatcher }, job, pick) =>
    payments.payByCard(dispatcher, job.invoiceId, {
      card: pick([TEST_CARDS.accepted, TEST_CARDS.declined, TEST_CARDS.confirmation]),
    }),
  cancelPayment: ({ shipper }, job) => payments.cancelPayment(shipper, getPaymentKey(job)),
  recordTransfer: ({ manager, server }, job) =>
    payments.recordTransfer(manager, job.invoiceId, { receivedDate: getTimeAfter(server, 0).slice(0, 10) }),
  reverseTransfer: ({ carrier }, job) => payments.reverseTransfer(carrier, getPaymentKey(job)),
};

const ADVANCE = ['advanceAsDriver', 'advanceAsManager'];
const UNPAID = ['pay', 'pay', 'recordTransfer', 'cancelPayment', 'voidInvoice', 'markOverdue'];

/** The actions that compete at each stage of a job. The first is always among them, so that jobs make progress. */
export const ACTION_NAMES_BY_STAGE = {
  draft: ['book', 'book', 'book', 'edit', 'edit', 'deleteDraft'],
  requested: ['accept', 'accept', 'counter', 'counter', 'edit', 'decline', 'withdraw', 'expire'],
  countered: ['acceptCounter', 'accept', 'counter', 'declineCounter', 'withdraw', 'expire'],
  booked: ['reassign', 'withdraw', ...ADVANCE],
  assigned: [
    'advanceAsManager',
    ...ADVANCE,
    'reassign',
    'reassign',
    'withdraw',
    'cancelDelivery',
    'handBack',
    'raiseAlerts',
  ],
  atPickup: ['advanceAsManager', ...ADVANCE, 'ping', 'reassign', 'undoArrival', 'cancelDelivery'],
  inTransit: ['advanceAsManager', ...ADVANCE, 'ping', 'reassign', 'edit', 'raiseAlerts'],
  atDropoff: ['advanceAsManager', ...ADVANCE, 'ping', 'reassign', 'closeTrip'],
  delivered: ['createInvoice', ...ADVANCE],
  invoiceDraft: ['issue', 'issue', 'createInvoice', 'deleteInvoice'],
  invoiceIssued: UNPAID,
  invoiceOverdue: UNPAID,
  invoicePaid: ['reverseTransfer', 'pay', 'voidInvoice'],
};

/** Each undoes its own change, so that the fleet stays usable. */
export const FLEET_ACTIONS = {
  async archiveTruck({ manager, trucks }, pick) {
    const entry = pick(trucks);
    await updateTruck(manager, entry.truck.id, { archived: true });
    await updateTruck(manager, entry.truck.id, { archived: false });
    entry.slot = await addSlot(manager, entry.truck);
  },
  async changeTruckType({ manager, trucks }, pick) {
    const { truck } = pick(trucks);
    await updateTruck(manager, truck.id, { type: 'van' });
    await updateTruck(manager, truck.id, { type: truck.type });
  },
  async replaceSlot({ manager, trucks }, pick) {
    const entry = pick(trucks);
    await deleteSlot(manager, entry.slot.id);
    entry.slot = await addSlot(manager, entry.truck);
  },
  async archiveDriver({ manager, drivers }, pick) {
    const { driverId } = pick(drivers);
    await updateDriver(manager, driverId, { archived: true });
    await updateDriver(manager, driverId, { archived: false });
  },
  async removeDriver({ carrier, drivers, server }, pick) {
    const entry = pick(drivers);
    await companies.removeMember(carrier, entry.uid);
    const { code } = await companies.createInvite(carrier, { role: 'driver', driverId: entry.driverId });
    // A user can try only 10 invite codes an hour.
    await server.context.pool.query('delete from rate_limits');
    entry.uid = (await companies.joinCompany(entry.user, { inviteCode: code, displayName: 'Marek' })).uid;
  },
};
