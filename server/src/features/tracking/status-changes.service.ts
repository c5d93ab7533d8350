import { ApiError } from '@fleetbook/domain/common/errors';
import { hasPermission, requirePermission } from '@fleetbook/domain/companies/permissions';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { createTransitionError, getNextDriverStatus } from '@fleetbook/domain/deliveries/delivery-status';
import { correctPhoneTime } from '@fleetbook/domain/tracking/clock-offset';
import type { ProofEntry, StatusChangeInput } from '@fleetbook/domain/tracking/tracking.schemas';
import { getTripEvents } from '@fleetbook/domain/tracking/trip-history';
import { max } from 'date-fns';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { assertNoTripInProgress } from '../bookings/holds.queries';
import {
  type DeliveryRow,
  lockDeliveryById,
  readDeliveryRow,
  saveDelivery,
} from '../deliveries/deliveries.queries';
import { readDelivery } from '../deliveries/delivery-details';
import { applyDeliveryEvent, publishDeliveryChange } from '../deliveries/delivery-events';
import { insertTimelineEvent } from '../deliveries/timeline.queries';
import { enqueueNotification } from '../notifications/enqueue-notification';
import { completeJob } from './complete-job';
import { findFormerJob, type FormerJob } from './former-driver';
import {
  type EventRow,
  findEventRow,
  insertLateDriverReport,
  lockAssignedDriver,
  readEventRows,
} from './trips.queries';

interface StatusEntry {
  delivery: DeliveryRow;
  timeline: EventRow[];
  change: StatusChangeInput;
  /** `change.at` on the server's clock, and never in the future. */
  at: Date;
}

export async function recordStatusChange(
  context: RequestContext,
  deliveryId: string,
  change: StatusChangeInput,
): Promise<Delivery> {
  const { database, clock, member } = context;
  const at = correctPhoneTime(change, clock.now());

  // A former driver's refusal is returned and not thrown, so that the notification to the offices commits.
  const result = await database.transaction().execute(async (transaction) => {
    const lockedDriverId = await lockAssignedDriver(transaction, deliveryId);
    const delivery = await lockDeliveryById(transaction, deliveryId);
    if (delivery.driverId !== lockedDriverId) return undefined;
    const entry = { delivery, timeline: await readEventRows(transaction, deliveryId), change, at };

    const managesJob = hasPermission(member, 'bookings.respond') && delivery.carrierId === member.companyId;
    const formerJob = findFormerJob(delivery, entry.timeline, member.driverId);
    if (formerJob && (!managesJob || delivery.status === 'cancelled')) {
      await reportLateEntry(context, transaction, entry, formerJob);
      return formerJob.error;
    }

    await readDeliveryRow(transaction, member, deliveryId);
    await recordEntry(context, transaction, entry);
    return readDelivery(transaction, member, deliveryId);
  });
  if (result instanceof ApiError) throw result;
  // The job changed its driver between the two locks: start again, to lock the new driver.
  return result ?? recordStatusChange(context, deliveryId, change);
}

async function recordEntry(
  context: RequestContext,
  transaction: Transaction,
  entry: StatusEntry,
): Promise<void> {
  const { delivery, timeline, change } = entry;
  const isDriver = delivery.driverId !== null && delivery.driverId === context.member.driverId;
  if (!isDriver) requirePermission(context.member, 'bookings.respond');

  const replayedEvent = await findEventRow(transaction, change.id);
  if (replayedEvent?.deliveryId === delivery.id && replayedEvent.type === change.status) return;
  if (replayedEvent)
    throw new ApiError('not-found', `Cannot find "${change.status}" status change ${change.id}`);

  if (change.status === getNextDriverStatus(delivery.status)) {
    return advanceStatus(context, transaction, entry, { isRecordedByOffice: !isDriver });
  }
  const earlierEntry = getTripEvents(timeline).findLast((event) => event.type === change.status);
  if (isDriver && earlierEntry?.isRecordedByOffice) return addDriverEntry(context, transaction, entry);

  throw createTransitionError(delivery, change.status);
}

async function advanceStatus(
  context: RequestContext,
  transaction: Transaction,
  { delivery, timeline, change, at: reportedAt }: StatusEntry,
  { isRecordedByOffice }: { isRecordedByOffice: boolean },
): Promise<void> {
  const { id, status } = change;
  const previousEntry = getTripEvents(timeline).findLast((event) => event.type === delivery.status);
  const at = max([reportedAt, previousEntry?.at ?? reportedAt]);

  if (status === 'atPickup' && delivery.driverId !== null) {
    await assertNoTripInProgress(transaction, delivery.driverId);
  }
  if (status === 'delivered') {
    // The entry before Delivered is the arrival at the drop-off.
    await completeJob(transaction, delivery, {
      arrivedAt: new Date(previousEntry?.at ?? at),
      deliveredAt: at,
    });
  }
  const update = { status, proof: createProofEntry(change, at) };
  await applyDeliveryEvent(context, transaction, delivery, {
    type: status,
    id,
    at,
    isRecordedByOffice,
    update,
  });
}

/** Keeps the driver's time and proof beside the office's. The status stays, so nobody is notified again. */
async function addDriverEntry(
  { clock, member }: RequestContext,
  transaction: Transaction,
  { delivery, change, at }: StatusEntry,
): Promise<void> {
  await insertTimelineEvent(transaction, {
    id: change.id,
    deliveryId: delivery.id,
    bookingId: delivery.bookingId,
    driverId: delivery.driverId,
    type: change.status,
    at: at.toISOString(),
    receivedAt: clock.now().toISOString(),
    actorId: member.uid,
    isRecordedByOffice: false,
  });
  const proof = delivery.proof && { ...delivery.proof, driverEntry: createProofEntry(change, at) };
  await publishDeliveryChange(
    transaction,
    await saveDelivery(transaction, delivery.id, { proof }, clock.now()),
  );
}

async function reportLateEntry(
  { member }: RequestContext,
  transaction: Transaction,
  { timeline, change }: StatusEntry,
  { bookingId, driverId }: FormerJob,
): Promise<void> {
  const isReplay = timeline.some((event) => event.id === change.id);
  if (isReplay || !(await insertLateDriverReport(transaction, { bookingId, driverId }))) return;

  await enqueueNotification(transaction, {
    type: 'lateDriverReport',
    bookingId,
    driverIds: [driverId],
    actorUid: member.uid,
    note: null,
  });
}

function createProofEntry({ status, proof }: StatusChangeInput, at: Date): ProofEntry | undefined {
  if (status !== 'delivered' || proof === undefined) return undefined;
  return {
    recipient: proof.recipient,
    note: proof.note || null,
    photoIds: [...new Set(proof.photoIds)],
    signature: proof.signature ?? null,
    at: at.toISOString(),
  };
}
