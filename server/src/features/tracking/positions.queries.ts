import type { Position } from '@fleetbook/domain/tracking/tracking.schemas';

import type { Database } from '../../database/database';

/** Returns the marker of each of `deliveryIds` that has one, by delivery id. `deliveryIds` must not be empty. */
export async function readLastPositions(
  database: Database,
  deliveryIds: string[],
): Promise<Map<string, Position>> {
  const rows = await database
    .selectFrom('lastPositions')
    .select(['deliveryId', 'lat', 'lng', 'speedKph', 'heading', 'at'])
    .where('deliveryId', 'in', deliveryIds)
    .execute();
  return new Map(rows.map(({ deliveryId, ...position }) => [deliveryId, position]));
}
