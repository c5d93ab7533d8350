import { ApiError } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { isInGroup, STATUSES_BY_GROUP } from '@fleetbook/domain/deliveries/delivery-status';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { lockDeliveryAndBooking } from '../bookings/bookings.queries';
import { endBooking } from '../bookings/end-booking';
import { type DeliveryRow, isVisibleTo } from '../deliveries/deliveries.queries';

const CLOSURE_REASON = 'The company has closed its Fleetbook account.';

/** Leaves nothing bookable or pending once `lastMember` has gone. Refuses while a delivery is on the road. */
export async function closeCompany(
  context: RequestContext,
  transaction: Transaction,
  lastMember: Member,
): Promise<void> {
  await lockFleet(transaction, lastMember.companyId);
  await transaction
    .updateTable('slots')
    .set({ published: false })
    .where('carrierId', '=', lastMember.companyId)
    .execute();

  for (const { id, bookingId, status, reference } of await lockActiveDeliveries(transaction, lastMember)) {
    if (isInGroup(status, 'onTheRoad')) {
      throw new ApiError('trip-in-progress', `Delivery ${id} is in status "${status}"`, {
        details: { reference },
      });
    }
    if (bookingId === null) continue;

    const isRequestToCarrier = status === 'requested' && lastMember.companyType === 'carrier';
    const locked = await lockDeliveryAndBooking(transaction, { id: bookingId, deliveryId: id });
    await endBooking(context, transaction, locked, {
      state: isRequestToCarrier ? 'declined' : 'cancelled',
      reason: CLOSURE_REASON,
    });
  }
}

/** A booking request locks its truck, so none can arrive between this lock and the commit. */
async function lockFleet(transaction: Transaction, companyId: string): Promise<void> {
  for (const table of ['trucks', 'drivers'] as const) {
    await transaction
      .selectFrom(table)
      .select('id')
      .where('companyId', '=', companyId)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }
}

function lockActiveDeliveries(transaction: Transaction, member: Member): Promise<DeliveryRow[]> {
  return transaction
    .selectFrom('deliveries')
    .selectAll()
    .where(isVisibleTo(member))
    .where('status', 'in', STATUSES_BY_GROUP.active)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
