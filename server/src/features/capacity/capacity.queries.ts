import { calculateHoldPeriod } from '@fleetbook/domain/bookings/booking-rules';
import type { Offer } from '@fleetbook/domain/capacity/capacity.schemas';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { fitsLoad, overlapsPeriod, selectHolds } from '../bookings/holds.queries';
import { selectCarrierRecord } from '../carriers/records.queries';
import type { DeliveryRow } from '../deliveries/deliveries.queries';

export type OfferDetails = Pick<
  Offer,
  | 'slotId'
  | 'carrierName'
  | 'carrierRecord'
  | 'truckType'
  | 'payloadKg'
  | 'palletCapacity'
  | 'baseName'
  | 'waitingRatePerHour'
  | 'isAlreadyRequested'
>;

/**
 * Returns the details of the slots in `slotIds` whose truck fits the load and is free.
 * It runs after ranking has kept one slot per truck, so each condition must hold for all of a truck's slots alike.
 */
export function readAvailableSlots(
  database: Database,
  delivery: DeliveryRow,
  slotIds: string[],
): Promise<OfferDetails[]> {
  const period = calculateHoldPeriod(delivery);

  return database
    .selectFrom('slots')
    .innerJoin('trucks', 'trucks.id', 'slots.truckId')
    .select([
      'slots.id as slotId',
      'slots.truckType',
      'trucks.payloadKg',
      'trucks.palletCapacity',
      'baseName',
    ])
    .select('slots.waitingRatePerHour')
    .select(({ exists, selectFrom }) => [
      sql<string>`(select name from companies where id = slots.carrier_id)`.as('carrierName'),
      selectCarrierRecord('slots.carrierId').as('carrierRecord'),
      exists(
        selectFrom('bookings')
          .select('bookings.id')
          .whereRef('bookings.truckId', '=', 'slots.truckId')
          .where('state', '=', sql.lit('pending'))
          .where('shipperId', '=', delivery.shipperId)
          .where(overlapsPeriod(period)),
      )
        .$castTo<boolean>()
        .as('isAlreadyRequested'),
    ])
    .where('slots.id', '=', sql<string>`any(${slotIds})`)
    .where(fitsLoad(delivery))
    .where('trucks.archived', '=', false)
    .where(({ not, exists, ref }) =>
      not(
        exists(
          selectHolds(database)
            .where('bookings.truckId', '=', ref('slots.truckId'))
            .where(overlapsPeriod(period))
            // OFFSET forces one lookup per truck. Otherwise the planner can read every carrier's holds.
            .offset(0),
        ),
      ),
    )
    .execute();
}

export function findSlotTruck(
  database: Database,
  slotId: string,
): Promise<{ carrierId: string; truckId: string } | undefined> {
  return database
    .selectFrom('slots')
    .select(['carrierId', 'truckId'])
    .where('id', '=', slotId)
    .executeTakeFirst();
}
