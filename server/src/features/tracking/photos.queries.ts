import type { Insertable } from 'kysely';

import type { Database, Transaction } from '../../database/database';
import type { Photos } from '../../database/tables.generated';

export async function readPhotoIds(database: Database, bookingId: string): Promise<string[]> {
  const photos = await database
    .selectFrom('photos')
    .select('id')
    .where('bookingId', '=', bookingId)
    .execute();
  return photos.map((photo) => photo.id);
}

export function findPhoto(
  database: Database,
  deliveryId: string,
  photoId: string,
): Promise<{ bookingId: string; jpeg: Buffer } | undefined> {
  return database
    .selectFrom('photos')
    .select(['bookingId', 'jpeg'])
    .where('deliveryId', '=', deliveryId)
    .where('id', '=', photoId)
    .executeTakeFirst();
}

export async function insertPhotoIfAbsent(
  transaction: Transaction,
  photo: Insertable<Photos>,
): Promise<void> {
  await transaction
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
