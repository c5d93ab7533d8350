import { type Offer, type OfferSort, SEARCH_RADIUS_KM } from '@fleetbook/domain/capacity/capacity.schemas';
import { rankOffers } from '@fleetbook/domain/capacity/offer-ranking';
import { calculatePrice } from '@fleetbook/domain/capacity/price';
import { calculateGreatCircleKm } from '@fleetbook/domain/places/distance';

import type { Database } from '../../database/database';
import { readCarrierPreferences } from '../carriers/carriers.queries';
import { readCarrierRecords } from '../carriers/records.queries';
import { getCompany } from '../companies/companies.queries';
import type { DeliveryRow } from '../deliveries/deliveries.queries';
import { type Candidate, readBaseCandidates, readReturnCandidates } from './candidates.queries';
import { type OfferDetails, readAvailableSlots } from './capacity.queries';

/** An offer with the fields that the response leaves out. */
export type MatchedOffer = Offer & Pick<Candidate, 'emptyKmSaved'>;

type PricedSlot = Omit<MatchedOffer, keyof OfferDetails> & Pick<Offer, 'slotId'>;

interface SearchOptions {
  /** The search stops once it has found this many offers. */
  maxCount: number;
  sort?: OfferSort;
  slotId?: string;
  /** Searches the carriers that the shipper has blocked, instead of the others. */
  isBlockedOnly?: boolean;
}

/** Returns the top of the ranking. Searching, booking, hints and alerts all use it, so they follow the same rules. */
export async function findOffers(
  database: Database,
  delivery: DeliveryRow,
  options: SearchOptions,
): Promise<MatchedOffer[]> {
  const { maxCount, sort } = options;
  const [slots, shipper] = await Promise.all([
    findPricedSlots(database, delivery, options),
    getCompany(database, delivery.shipperId),
  ]);
  const recordsByCarrierId =
    sort === 'punctuality'
      ? await readCarrierRecords(database, [...new Set(slots.map((slot) => slot.carrierId))])
      : undefined;
  const rankedSlots = rankOffers(slots, shipper.currency, sort, recordsByCarrierId);
  return (await findAvailableOffers(database, delivery, rankedSlots, maxCount)).slice(0, maxCount);
}

async function findPricedSlots(
  database: Database,
  delivery: DeliveryRow,
  { slotId, isBlockedOnly = false }: SearchOptions,
): Promise<PricedSlot[]> {
  const [baseCandidates, returnCandidates, preferences] = await Promise.all([
    readBaseCandidates(database, delivery, slotId),
    readReturnCandidates(database, delivery, slotId),
    readCarrierPreferences(database, delivery.shipperId),
  ]);

  const slots: PricedSlot[] = [];
  // A slot can be in both lists. Ranking keeps the nearer match, and the base at an equal distance.
  for (const candidate of baseCandidates.concat(returnCandidates)) {
    const preference = preferences.get(candidate.carrierId);
    const distanceKm = calculateGreatCircleKm(candidate, delivery.pickup);
    if (distanceKm > SEARCH_RADIUS_KM || (preference === 'blocked') !== isBlockedOnly) continue;
    // Extended in place: object spread would cost more than the pricing.
    slots.push(
      Object.assign(candidate, calculatePrice(candidate, delivery.distanceKm), {
        distanceToPickupKm: Math.round(distanceKm),
        isReturnLoad: candidate.emptyKmSaved !== undefined,
        isPreferred: preference === 'preferred',
      }),
    );
  }
  return slots;
}

/** Checks `slots` in order, in chunks of doubling size, and stops once `offerCount` of them are available. */
async function findAvailableOffers(
  database: Database,
  delivery: DeliveryRow,
  slots: PricedSlot[],
  offerCount: number,
): Promise<MatchedOffer[]> {
  const offers: MatchedOffer[] = [];
  let startIndex = 0;
  while (startIndex < slots.length && offers.length < offerCount) {
    const chunk = slots.slice(startIndex, 2 * (startIndex + offerCount));
    const availableSlots = await readAvailableSlots(
      database,
      delivery,
      chunk.map((slot) => slot.slotId),
    );
    const detailsBySlotId = new Map(availableSlots.map((details) => [details.slotId, details]));
    for (const slot of chunk) {
      const details = detailsBySlotId.get(slot.slotId);
      if (details) offers.push({ ...slot, ...details });
    }
    startIndex += chunk.length;
  }
  return offers;
}
