import { ApiError } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import { assertNotArchived } from '@fleetbook/domain/fleet/archiving';

import type { RequestContext } from '../../context';
import type { Transaction } from '../../database/database';
import { unassignDriver } from '../bookings/unassign-driver';
import { publishChange } from '../events/publish';
import { lockDriver } from '../fleet/drivers.queries';
import { deleteUnusedInvites } from './invites.queries';
import { saveDriverLink } from './members.queries';

export async function lockUnlinkedDriver(
  transaction: Transaction,
  companyId: string,
  driverId: string,
): Promise<void> {
  const driver = await lockDriver(transaction, companyId, driverId);
  assertNotArchived(driver, 'driver');
  if (driver.memberUid !== null) {
    throw new ApiError('driver-already-linked', `Driver ${driverId} is linked to member ${driver.memberUid}`);
  }
}

/** The caller holds the company's lock. */
export async function linkDriver(
  transaction: Transaction,
  { companyId, uid }: Pick<Member, 'companyId' | 'uid'>,
  driverId: string,
): Promise<void> {
  await lockUnlinkedDriver(transaction, companyId, driverId);
  await saveDriverLink(transaction, driverId, uid);
  await deleteUnusedInvites(transaction, { companyId, driverId });
  await publishChange(transaction, 'drivers', driverId, { companyIds: [companyId] });
}

/** Returns the driver's upcoming jobs to `booked`, and refuses during a trip. The caller holds the company's lock. */
export async function unlinkDriver(
  context: RequestContext,
  transaction: Transaction,
  { companyId, driverId }: Member,
): Promise<void> {
  if (driverId === null) return;

  await lockDriver(transaction, companyId, driverId);
  await unassignDriver(context, transaction, driverId);
  await saveDriverLink(transaction, driverId, null);
  await publishChange(transaction, 'drivers', driverId, { companyIds: [companyId] });
}
