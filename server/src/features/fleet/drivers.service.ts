import { randomUUID } from 'node:crypto';

import type { Page } from '@fleetbook/domain/common/common.schemas';
import { ApiError } from '@fleetbook/domain/common/errors';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type {
  Driver,
  DriverInput,
  DriverListQuery,
  DriverUpdate,
} from '@fleetbook/domain/fleet/drivers.schemas';

import type { RequestContext } from '../../context';
import { readUnfinishedJobs } from '../bookings/holds.queries';
import { deleteUnusedInvites } from '../companies/invites.queries';
import { publishChange } from '../events/publish';
import { insertDriverIfAbsent, lockDriver, readDriver, readDriverPage, saveDriver } from './drivers.queries';

export function listDrivers(
  { database, member }: RequestContext,
  query: DriverListQuery,
): Promise<Page<Driver>> {
  requirePermission(member, 'fleet.manage');
  return readDriverPage(database, member, query);
}

export function getDriver({ database, member }: RequestContext, driverId: string): Promise<Driver> {
  requirePermission(member, 'fleet.manage');
  return readDriver(database, member, driverId);
}

export function createDriver({ database, member }: RequestContext, input: DriverInput): Promise<Driver> {
  requirePermission(member, 'fleet.manage');
  const id = input.id ?? randomUUID();

  return database.transaction().execute(async (transaction) => {
    await insertDriverIfAbsent(transaction, { ...input, id, companyId: member.companyId });
    await publishChange(transaction, 'drivers', id, { companyIds: [member.companyId] });
    return readDriver(transaction, member, id);
  });
}

export function updateDriver(
  { database, member }: RequestContext,
  driverId: string,
  update: DriverUpdate,
): Promise<Driver> {
  requirePermission(member, 'fleet.manage');

  return database.transaction().execute(async (transaction) => {
    const driver = { ...(await lockDriver(transaction, member.companyId, driverId)), ...update };

    const [job] = await readUnfinishedJobs(transaction, { driverId });
    if (driver.archived && job) {
      throw new ApiError('has-unfinished-job', `Driver ${driverId} has unfinished delivery ${job.id}`, {
        details: { reference: job.reference },
      });
    }

    await saveDriver(transaction, driverId, update);
    if (driver.archived) {
      await deleteUnusedInvites(transaction, { companyId: member.companyId, driverId });
      await publishChange(transaction, 'members', driverId, { companyIds: [member.companyId] });
    }
    await publishChange(transaction, 'drivers', driverId, { companyIds: [member.companyId] });
    return driver;
  });
}
