import { assertPickupWindowOpen, hasWindowEnded } from '@fleetbook/domain/bookings/booking-rules';
import {
  type CapacityHint,
  type CapacityHints,
  MAX_HINT_TRUCK_COUNT,
} from '@fleetbook/domain/capacity/hints.schemas';
import { requirePermission } from '@fleetbook/domain/companies/permissions';
import type { TruckType } from '@fleetbook/domain/fleet/trucks.schemas';

import type { RequestContext } from '../../context';
import type { Database } from '../../database/database';
import { type DeliveryRow, readDeliveryRow } from '../deliveries/deliveries.queries';
import { shiftWindows } from '../deliveries/shift-windows';
import { findOffers } from './find-offers';

/** In order of preference. The first day with a truck is suggested. */
const DAY_OFFSETS = [1, -1, 2, 3];

/** A reefer or flatbed is chosen for its body, which no other type has. */
const SUBSTITUTE_TYPES: Record<TruckType, TruckType[]> = {
  van: ['rigid'],
  rigid: ['van', 'tractor'],
  tractor: ['rigid'],
  reefer: [],
  flatbed: [],
};

const SEARCH_OPTIONS = { maxCount: MAX_HINT_TRUCK_COUNT };

/** Explains an empty search by repeating it with one term changed at a time. */
export async function getCapacityHints(
  { database, clock, member }: RequestContext,
  deliveryId: string,
): Promise<CapacityHints> {
  requirePermission(member, 'deliveries.manage');
  const delivery = await readDeliveryRow(database, member, deliveryId);
  const now = clock.now();
  assertPickupWindowOpen(delivery.pickup, now);

  const hints = [
    ...(await findDayHints(database, delivery, now)),
    ...(await findTruckTypeHints(database, delivery)),
    ...(await findLoadHints(database, delivery)),
    await findBlockedHint(database, delivery),
  ];
  return { hints: hints.filter((hint) => hint.truckCount > 0) };
}

async function findDayHints(database: Database, delivery: DeliveryRow, now: Date): Promise<CapacityHint[]> {
  for (const dayOffset of DAY_OFFSETS) {
    const { pickup, dropoff } = shiftWindows(delivery, dayOffset);
    if (hasWindowEnded(pickup, now)) continue;

    const offers = await findOffers(database, { ...delivery, pickup, dropoff }, SEARCH_OPTIONS);
    if (offers.length > 0)
      return [{ type: 'otherDay', truckCount: offers.length, dayOffset, pickup, dropoff }];
  }
  return [];
}

async function findTruckTypeHints(database: Database, delivery: DeliveryRow): Promise<CapacityHint[]> {
  const hints: CapacityHint[] = [];
  for (const truckType of SUBSTITUTE_TYPES[delivery.truckType]) {
    const offers = await findOffers(database, { ...delivery, truckType }, SEARCH_OPTIONS);
    hints.push({ type: 'otherTruckType', truckCount: offers.length, truckType });
  }
  return hints;
}

async function findLoadHints(database: Database, delivery: DeliveryRow): Promise<CapacityHint[]> {
  const offers = await findOffers(database, { ...delivery, weightKg: 0, pallets: 0 }, SEARCH_OPTIONS);
  const payloadsKg = offers
    .map(({ payloadKg }) => payloadKg)
    .filter((payloadKg) => payloadKg < delivery.weightKg);
  const palletCapacities = offers
    .filter(({ payloadKg }) => payloadKg >= delivery.weightKg)
    .flatMap(({ palletCapacity }) => palletCapacity ?? [])
    .filter((palletCapacity) => palletCapacity < delivery.pallets);
  return [
    { type: 'lowerWeight', truckCount: payloadsKg.length, maxPayloadKg: Math.max(...payloadsKg) },
    {
      type: 'fewerPallets',
      truckCount: palletCapacities.length,
      maxPalletCapacity: Math.max(...palletCapacities),
    },
  ];
}

async function findBlockedHint(database: Database, delivery: DeliveryRow): Promise<CapacityHint> {
  const offers = await findOffers(database, delivery, { ...SEARCH_OPTIONS, isBlockedOnly: true });
  return { type: 'blockedCarriers', truckCount: offers.length };
}
