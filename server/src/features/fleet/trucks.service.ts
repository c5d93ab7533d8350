import { randomUUID } from 'node:crypto';

import type { Page } from '@fleetbook/domain/common/common.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import { canCarry } from '@fleetbook/domain/fleet/truck-fit';
import type { Truck, TruckInput, TruckListQuery, TruckUpdate } from '@fleetbook/domain/fleet/trucks.schemas';

import type { RequestContext } from '../../context';
import { readUnfinishedJobs } from '../bookings/holds.queries';
import { declineTruckRequests } from '../bookings/bookings.service';
import { publishChange } from '../events/publish';
import { unpublishTruckSlots } from './slots.queries';
import { insertTruckIfAbsent, lockTruck, readTruck, readTruckPage, saveTruck } from './trucks.queries';

export function listTrucks(
  { database, member }: RequestContext,
  query: TruckListQuery,
): Promise<Page<Truck>> {
  requirePermission(member, 'fleet.manage');
  return readTruckPage(database, member, query);
}

export function getTruck({ database, member }: RequestContext, truckId: string): Promise<Truck> {
  requirePermission(member, 'fleet.manage');
  return readTruck(database, member, truckId);
}

export function createTruck({ database, member }: RequestContext, input: TruckInput): Promise<Truck> {
  requirePermission(member, 'fleet.manage');
  const id = input.id ?? randomUUID();

  return database.transaction().execute(async (transaction) => {
    await insertTruckIfAbsent(transaction, { ...input, id, companyId: member.companyId, archived: false });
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
