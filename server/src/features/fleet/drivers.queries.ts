import { type Page, shortTextSchema } from '@fleetbook/domain/common/common.schemas';
import { requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type { Driver, DriverListQuery, DriverUpdate } from '@fleetbook/domain/fleet/drivers.schemas';
import type { Insertable, SelectQueryBuilder } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DB, Drivers } from '../../database/tables.generated';

const ORDERING = { column: 'name', idColumn: 'id', direction: 'asc', valueSchema: shortTextSchema } as const;

function selectDrivers(database: Database, companyId: string): SelectQueryBuilder<DB, 'drivers', Driver> {
  return database
    .selectFrom('drivers')
    .select(['id', 'companyId', 'memberId as memberUid', 'name', 'licenceNo', 'phone', 'archived'])
    .where('companyId', '=', companyId);
}

export async function readDriverPage(
  database: Database,
  member: Member,
  query: DriverListQuery,
): Promise<Page<Driver>> {
  const drivers = await selectDrivers(database, member.companyId)
    .where((builder) => builder.and({ archived: query.archived }))
    .where(isAfterCursor(query.cursor, ORDERING))
    .orderBy('name')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return createPage(drivers, query.limit, (driver) => ({ value: driver.name, id: driver.id }));
}

export async function readDriver(database: Database, member: Member, driverId: string): Promise<Driver> {
  const driver = await selectDrivers(database, member.companyId)
    .where('id', '=', driverId)
    .executeTakeFirst();
  return requireFound(driver, 'driver', driverId);
}

export async function lockDriver(
  transaction: Transaction,
  carrierId: string,
  driverId: string,
): Promise<Driver> {
  const driver = await selectDrivers(transaction, carrierId)
    .where('id', '=', driverId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(driver, 'driver', driverId);
}

export async function insertDriverIfAbsent(
  transaction: Transaction,
  driver: Insertable<Drivers>,
): Promise<void> {
  await transaction
    .insertInto('drivers')
    .values(driver)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export async function saveDriver(transaction: Transaction, id: string, update: DriverUpdate): Promise<void> {
  await transaction
    .updateTable('drivers')
    .set({ ...update, id })
    .where('id', '=', id)
    .execute();
}
