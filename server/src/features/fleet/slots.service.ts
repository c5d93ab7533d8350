import { randomUUID } from 'node:crypto';

import type { Page } from '@fleetbook/domain/common/common.schemas';
import { createFieldError, parseInput } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { assertNotArchived } from '@fleetbook/domain/fleet/archiving';
import {
  type Slot,
  type SlotInput,
  slotInputSchema,
  type SlotListQuery,
  type SlotUpdate,
} from '@fleetbook/domain/fleet/slots.schemas';
import { isKnownPosition } from '@fleetbook/domain/places/distance';

import type { RequestContext } from '../../context';
import { enqueueTask } from '../../jobs/enqueue-task';
import { getCompany } from '../companies/companies.queries';
import { publishChange } from '../events/publish';
import { deleteSlotRow, insertSlotIfAbsent, readSlot, readSlotPage, saveSlot } from './slots.queries';
import { lockTruck } from './trucks.queries';

// Every write locks the slot's truck, which orders it against booking requests and archiving.

export function listSlots({ database, member }: RequestContext, query: SlotListQuery): Promise<Page<Slot>> {
  requirePermission(member, 'fleet.manage');
  return readSlotPage(database, member, query);
}

export function getSlot({ database, member }: RequestContext, slotId: string): Promise<Slot> {
  requirePermission(member, 'fleet.manage');
  return readSlot(database, member, slotId);
}

export async function createSlot(context: RequestContext, input: SlotInput): Promise<Slot> {
  const { database, member } = context;
  requirePermission(member, 'fleet.manage');
  const id = input.id ?? randomUUID();
  const acceptsReturnLoads = input.acceptsReturnLoads ?? false;
  const baseName = await resolveBaseName(context, input);

  return database.transaction().execute(async (transaction) => {
    const truck = await lockTruck(transaction, member.companyId, input.truckId);
    assertNotArchived(truck, 'truck');

    const { currency } = await getCompany(transaction, member.companyId);
    await insertSlotIfAbsent(
      transaction,
      {
        ...input,
        id,
        baseName,
        acceptsReturnLoads,
        currency,
        carrierId: member.companyId,
        waitingRatePerHour: input.waitingRatePerHour ?? null,
      },
      truck.type,
    );
    if (input.published) await enqueueTask(transaction, 'checkCapacityAlerts', { slotId: id });
    await publishChange(transaction, 'slots', id, { companyIds: [member.companyId] });
    return readSlot(transaction, member, id);
  });
}

export async function updateSlot(context: RequestContext, slotId: string, update: SlotUpdate): Promise<Slot> {
  const { database, member } = context;
  requirePermission(member, 'fleet.manage');
  const { truckId, baseLat, baseLng } = await readSlot(database, member, slotId);
  const isBaseChanged = update.baseLat !== undefined || update.baseLng !== undefined;
  const base = isBaseChanged
    ? { baseName: await resolveBaseName(context, { baseLat, baseLng, ...update }) }
    : {};

  return database.transaction().execute(async (transaction) => {
    const truck = await lockTruck(transaction, member.companyId, truckId);
    const slot = { ...(await readSlot(transaction, member, slotId)), ...update, ...base };
    parseInput(slotInputSchema, slot);
    if (slot.published) assertNotArchived(truck, 'truck');

    await saveSlot(transaction, slot);
    if (slot.published) await enqueueTask(transaction, 'checkCapacityAlerts', { slotId });
    await publishChange(transaction, 'slots', slotId, { companyIds: [member.companyId] });
    return slot;
  });
}

export function deleteSlot({ database, member }: RequestContext, slotId: string): Promise<void> {
  requirePermission(member, 'fleet.manage');

  return database.transaction().execute(async (transaction) => {
    const { truckId } = await readSlot(transaction, member, slotId);
    await lockTruck(transaction, member.companyId, truckId);
    await deleteSlotRow(transaction, slotId);
    await publishChange(transaction, 'slots', slotId, { companyIds: [member.companyId] });
  });
}

async function resolveBaseName(
  { geocoder }: RequestContext,
  base: Pick<SlotInput, 'baseLat' | 'baseLng' | 'baseName'>,
): Promise<string> {
  const coordinates = { lat: base.baseLat, lng: base.baseLng };
  if (!isKnownPosition(coordinates)) throw createFieldError('baseLat', 'Choose a place from the list');
  return base.baseName ?? (await geocoder.findNearestTown(coordinates)).name;
}
