import { type Page, shortTextSchema } from '@fleetbook/domain/common/common.schemas';
import { ApiError, requireFound } from '@fleetbook/domain/common/errors';
import type { Member } from '@fleetbook/domain/companies/companies.schemas';
import type { Truck, TruckListQuery } from '@fleetbook/domain/fleet/trucks.schemas';
import type { SelectQueryBuilder } from 'kysely';

import { type Database, isConstraintViolation, type Transaction } from '../../database/database';
import { createPage, isAfterCursor } from '../../database/pagination';
import type { DB } from '../../database/tables.generated';

const ORDERING = { column: 'plate', idColumn: 'id', direction: 'asc', valueSchema: shortTextSchema } as const;

function selectTrucks(database: Database, companyId: string): SelectQueryBuilder<DB, 'trucks', Truck> {
  return database.selectFrom('trucks').selectAll().where('companyId', '=', companyId);
}

export async function readTruckPage(
  database: Database,
  member: Member,
  query: TruckListQuery,
): Promise<Page<Truck>> {
  const trucks = await selectTrucks(database, member.companyId)
    .where((builder) => builder.and({ archived: query.archived }))
    .where(isAfterCursor(query.cursor, ORDERING))
    .orderBy('plate')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return createPage(trucks, query.limit, (truck) => ({ value: truck.plate, id: truck.id }));
}

export async function readTruck(database: Database, member: Member, truckId: string): Promise<Truck> {
  const truck = await selectTrucks(database, member.companyId).where('id', '=', truckId).executeTakeFirst();
  return requireFound(truck, 'truck', truckId);
}

/** Takes the carrier's id instead of a member, because a shipper's booking request also locks the truck. */
export async function lockTruck(
  transaction: Transaction,
  carrierId: string,
  truckId: string,
): Promise<Truck> {
  const truck = await selectTrucks(transaction, carrierId)
    .where('id', '=', truckId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(truck, 'truck', truckId);
}

export async function insertTruckIfAbsent(transaction: Transaction, truck: Truck): Promise<void> {
  await transaction
    .insertInto('trucks')
    .values(truck)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute()
    .catch((error: unknown) => rethrowPlateViolation(error, truck));
}

export async function saveTruck(transaction: Transaction, truck: Truck): Promise<void> {
  await transaction
    .updateTable('trucks')
    .set(truck)
    .where('id', '=', truck.id)
    .execute()
    .catch((error: unknown) => rethrowPlateViolation(error, truck));
}

function rethrowPlateViolation(error: unknown, { plate }: Truck): never {
  if (!isConstraintViolation(error, 'trucks_unique_plate')) throw error;
  throw new ApiError('plate-taken', `The company already has a truck with plate "${plate}"`, {
    fieldErrors: { plate: 'You already have a truck with this plate. It may be archived.' },
  });
}
