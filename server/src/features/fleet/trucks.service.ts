import { randomUUID } from 'node:crypto';

import type { Page } from '@fleetbook/domain/common/common.schemas';
import { ApiError, requireFound } from '@fleetbook/domain/common/errors';
import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type { ListedTruck, TruckDetail } from '@fleetbook/domain/fleet/schedule.schemas';
import { canCarry } from '@fleetbook/domain/fleet/truck-fit';
import type { Truck, TruckInput, TruckListQuery, TruckUpdate } from '@fleetbook/domain/fleet/trucks.schemas';

import type { RequestContext } from '../../context';
import { declineTruckRequests } from '../bookings/end-booking';
import { readUnfinishedJobs } from '../bookings/holds.queries';
import { getCompany } from '../companies/companies.queries';
import { publishChange } from '../events/publish';
import { readScheduleDays } from './schedule.queries';
import { findLastSlot, unpublishTruckSlots } from './slots.queries';
import { insertTruckIfAbsent, lockTruck, readTruck, readTruckPage, saveTruck } from './trucks.queries';

export async function listTrucks(context: RequestContext, query: TruckListQuery): Promise<Page<ListedTruck>> {
  const { database, member } = context;
  requirePermission(member, 'fleet.manage');
  const { items, nextCursor } = await readTruckPage(database, member, query);
  return { items: await addSchedules(context, items), nextCursor };
}

export async function getTruck(context: RequestContext, truckId: string): Promise<TruckDetail> {
  const { database, member } = context;
  requirePermission(member, 'fleet.manage');
  const [truck] = await addSchedules(context, [await readTruck(database, member, truckId)]);
  const jobs = await readUnfinishedJobs(database, { truckId });
  return {
    ...requireFound(truck, 'truck', truckId),
    jobs: jobs.toSorted((left, right) => Date.parse(left.pickupStart) - Date.parse(right.pickupStart)),
    lastSlot: (await findLastSlot(database, member, truckId)) ?? null,
  };
}

async function addSchedules(
  { database, clock, member }: RequestContext,
  trucks: Truck[],
): Promise<ListedTruck[]> {
  const { timeZone } = await getCompany(database, member.companyId);
  const truckIds = trucks.map((truck) => truck.id);
  const days = await readScheduleDays(database, truckIds, {
    today: getLocalDate(clock.now(), timeZone),
    timeZone,
  });
  return trucks.map((truck) => ({ ...truck, days: days.filter((day) => day.truckId === truck.id) }));
}

export function createTruck({ database, member }: RequestContext, input: TruckInput): Promise<Truck> {
  requirePermission(member, 'fleet.manage');
  const id = input.id ?? randomUUID();
  const palletCapacity = input.palletCapacity ?? null;

  return database.transaction().execute(async (transaction) => {
    await insertTruckIfAbsent(transaction, {
      ...input,
      id,
      palletCapacity,
      companyId: member.companyId,
      archived: false,
    });
    await publishChange(transaction, 'trucks', id, { companyIds: [member.companyId] });
    return readTruck(transaction, member, id);
  });
}

export function updateTruck(context: RequestContext, truckId: string, update: TruckUpdate): Promise<Truck> {
  const { database, member } = context;
  requirePermission(member, 'fleet.manage');
  const audience = { companyIds: [member.companyId] };

  return database.transaction().execute(async (transaction) => {
    const truck = { ...(await lockTruck(transaction, member.companyId, truckId)), ...update };

    const jobs = await readUnfinishedJobs(transaction, { truckId });
    const blockingJob = jobs.find((job) => truck.archived || !canCarry(truck, job));
    if (blockingJob) {
      throw new ApiError('has-unfinished-job', `Truck ${truckId} has unfinished delivery ${blockingJob.id}`, {
        details: { reference: blockingJob.reference },
      });
    }

    await saveTruck(transaction, truck);
    if (truck.archived) {
      await unpublishTruckSlots(transaction, truckId);
      await declineTruckRequests(context, transaction, truckId);
      await publishChange(transaction, 'slots', truckId, audience);
    }
    await publishChange(transaction, 'trucks', truckId, audience);
    return truck;
  });
}
