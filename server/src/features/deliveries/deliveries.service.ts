import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Page } from '@fleetbook/domain/common/common.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import {
  type Delivery,
  type DeliveryCounts,
  deliveryCountsSchema,
  type DeliveryInput,
  type DeliveryListQuery,
  type DeliveryUpdate,
  MAX_DELIVERY_COUNT,
} from '@fleetbook/domain/deliveries/deliveries.schemas';
import { applyDeliveryUpdate } from '@fleetbook/domain/deliveries/delivery-editing';
import {
  assertCancellable,
  assertDraftStatus,
  deliveryGroupSchema,
  isInGroup,
} from '@fleetbook/domain/deliveries/delivery-status';

import type { RequestContext } from '../../context';
import { saveBooking } from '../bookings/bookings.queries';
import {
  deleteDeliveryRow,
  findDeliveryRow,
  insertDeliveryIfAbsent,
  lockDelivery,
  readDeliveryRow,
  saveDelivery,
} from './deliveries.queries';
import { addDetails, readDelivery } from './delivery-details';
import { applyDeliveryEvent, publishDeliveryChange } from './delivery-events';
import { resolveDeliveryFields } from './delivery-fields';
import { countDeliveriesByStatus, readDeliveryRowPage } from './delivery-list.queries';
import { allocateReference } from './references';

export async function listDeliveries(
  { database, member }: RequestContext,
  query: DeliveryListQuery,
): Promise<Page<Delivery>> {
  const { items, nextCursor } = await readDeliveryRowPage(database, member, query);
  return { items: await addDetails(database, member, items), nextCursor };
}

export function getDelivery({ database, member }: RequestContext, deliveryId: string): Promise<Delivery> {
  return readDelivery(database, member, deliveryId);
}

export async function getDeliveryCounts({ database, member }: RequestContext): Promise<DeliveryCounts> {
  const statusCounts = await countDeliveriesByStatus(database, member);
  const groupCounts = deliveryGroupSchema.options.map((group) => {
    const total = statusCounts
      .filter(({ status }) => isInGroup(status, group))
      .reduce((sum, { count }) => sum + count, 0);
    return [group, Math.min(total, MAX_DELIVERY_COUNT)];
  });
  return deliveryCountsSchema.parse(Object.fromEntries(groupCounts));
}

export async function createDelivery(
  { database, geocoder, clock, member }: RequestContext,
  input: DeliveryInput,
): Promise<Delivery> {
  requirePermission(member, 'deliveries.manage');
  const id = input.id ?? randomUUID();
  const fields = await resolveDeliveryFields(geocoder, input);

  return database.transaction().execute(async (transaction) => {
    if (!(await findDeliveryRow(transaction, member, id))) {
      await insertDeliveryIfAbsent(transaction, {
        ...fields,
        id,
        shipperId: member.companyId,
        createdBy: member.uid,
        reference: await allocateReference(transaction, member.companyId),
        updatedAt: clock.now().toISOString(),
      });
      await publishDeliveryChange(transaction, { id, shipperId: member.companyId });
    }
    return readDelivery(transaction, member, id);
  });
}

export async function updateDelivery(
  context: RequestContext,
  deliveryId: string,
  update: DeliveryUpdate,
): Promise<Delivery> {
  const { database, geocoder, clock, member } = context;
  requirePermission(member, 'deliveries.manage');
  const original = await readDeliveryRow(database, member, deliveryId);
  const fields = await resolveDeliveryFields(geocoder, applyDeliveryUpdate(original, update));

  const delivery = await database.transaction().execute(async (transaction) => {
    if (!isDeepStrictEqual(await lockDelivery(transaction, member, deliveryId), original)) return undefined;

    await publishDeliveryChange(
      transaction,
      await saveDelivery(transaction, deliveryId, fields, clock.now()),
    );
    return readDelivery(transaction, member, deliveryId);
  });
  // The row changed while the geocoder ran: merge the update into the current row.
  return delivery ?? updateDelivery(context, deliveryId, update);
}

export function deleteDelivery({ database, member }: RequestContext, deliveryId: string): Promise<void> {
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const delivery = await lockDelivery(transaction, member, deliveryId);
    assertDraftStatus(delivery);
    await deleteDeliveryRow(transaction, deliveryId);
    await publishDeliveryChange(transaction, delivery);
  });
}

export function cancelDelivery(context: RequestContext, deliveryId: string): Promise<Delivery> {
  const { database, member } = context;
  requirePermission(member, 'deliveries.manage');

  return database.transaction().execute(async (transaction) => {
    const delivery = await lockDelivery(transaction, member, deliveryId);
    assertCancellable(delivery);

    if (delivery.status !== 'cancelled') {
      if (delivery.bookingId !== null)
        await saveBooking(transaction, delivery.bookingId, { state: 'cancelled' });
      await applyDeliveryEvent(context, transaction, delivery, {
        type: 'cancelled',
        update: { status: 'cancelled' },
      });
    }
    return readDelivery(transaction, member, deliveryId);
  });
}
