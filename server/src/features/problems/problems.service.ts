import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type { Delivery } from '@fleetbook/domain/deliveries/deliveries.schemas';
import { MAX_PROBLEMS_PER_JOB, type ProblemReport } from '@fleetbook/domain/problems/problems.schemas';
import { correctPhoneTime } from '@fleetbook/domain/tracking/clock-offset';

import type { RequestContext } from '../../context';
import { lockDelivery, lockDeliveryById, readDeliveryRow } from '../deliveries/deliveries.queries';
import { readDelivery } from '../deliveries/delivery-details';
import { applyDeliveryEvent } from '../deliveries/delivery-events';
import { assertAssignedDriver } from '../tracking/driver-access';
import { findFormerJob } from '../tracking/former-driver';
import { findEventRow, readEventRows } from '../tracking/trips.queries';

/** Also accepts a report that was written offline and arrives after the office recorded the delivery. */
export function reportProblem(
  context: RequestContext,
  deliveryId: string,
  report: ProblemReport,
): Promise<Delivery> {
  const { database, clock, member } = context;
  const now = clock.now();

  return database.transaction().execute(async (transaction) => {
    const delivery = await lockDeliveryById(transaction, deliveryId);
    const timeline = await readEventRows(transaction, deliveryId);
    const formerJob = findFormerJob(delivery, timeline, member.driverId);
    if (formerJob) throw formerJob.error;

    await readDeliveryRow(transaction, member, deliveryId);
    assertAssignedDriver(member, delivery);

    const problems = timeline.filter((event) => event.problem && event.bookingId === delivery.bookingId);
    const isReplay = problems.some(({ id }) => id === report.id);
    if (isReplay) return readDelivery(transaction, member, deliveryId);
    if (await findEventRow(transaction, report.id)) {
      throw new ApiError('not-found', `Cannot find problem report ${report.id}`);
    }
    if (problems.length >= MAX_PROBLEMS_PER_JOB) {
      throw new ApiError('too-many-problems', `A job holds at most ${MAX_PROBLEMS_PER_JOB} problem reports`);
    }

    await applyDeliveryEvent(context, transaction, delivery, {
      type: 'problemReported',
      id: report.id,
      at: correctPhoneTime(report, now),
      note: report.note,
      problem: { type: report.type, photoId: report.photoId ?? null },
      update: { alerts: [...new Set(['problem' as const, ...delivery.alerts])] },
    });
    return readDelivery(transaction, member, deliveryId);
  });
}

/** Closes every open problem of the job. A repeated call changes nothing. */
export function resolveProblems(context: RequestContext, deliveryId: string): Promise<Delivery> {
  const { database, member } = context;
  requirePermission(member, 'problems.resolve');

  return database.transaction().execute(async (transaction) => {
    const delivery = await lockDelivery(transaction, member, deliveryId);
    if (delivery.alerts.includes('problem')) {
      await applyDeliveryEvent(context, transaction, delivery, {
        type: 'problemResolved',
        isRecordedByOffice: true,
      });
    }
    return readDelivery(transaction, member, deliveryId);
  });
}
