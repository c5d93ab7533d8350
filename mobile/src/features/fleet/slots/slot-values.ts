import type { Company } from '@fleetbook/domain/companies/companies.schemas';
import { SCHEDULE_DAY_COUNT } from '@fleetbook/domain/fleet/schedule.schemas';
import type { Slot } from '@fleetbook/domain/fleet/slots.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';

import { addCalendarDays } from '../../../ui/format/wall-clock';

export interface SlotValues extends Pick<
  Slot,
  'from' | 'to' | 'ratePerKm' | 'minCharge' | 'acceptsReturnLoads'
> {
  base: Place | null;
  waitingRatePerHour: string;
}

export function getSlotValues(slot: Slot, { timeZone }: Company): SlotValues {
  const {
    from,
    to,
    ratePerKm,
    minCharge,
    acceptsReturnLoads,
    baseName: name,
    baseLat: lat,
    baseLng: lng,
  } = slot;
  // A slot stores only the name and position of its base, and the form submits nothing else.
  const base = { name, lat, lng, timeZone, country: '', region: null, street: null };
  return {
    from,
    to,
    base,
    ratePerKm,
    minCharge,
    waitingRatePerHour: slot.waitingRatePerHour ?? '',
    acceptsReturnLoads,
  };
}

/** Continues `lastSlot` from its end, or from `today`. Its prices are dropped if the company's currency has changed. */
export function getNewSlotValues(lastSlot: Slot | null, company: Company, today: string): SlotValues {
  const from = lastSlot !== null && lastSlot.to >= today ? addCalendarDays(lastSlot.to, 1) : today;
  const prices =
    lastSlot?.currency === company.currency
      ? lastSlot
      : { ratePerKm: '', minCharge: '', waitingRatePerHour: null };
  return {
    from,
    to: addCalendarDays(from, SCHEDULE_DAY_COUNT - 1),
    base: lastSlot && getSlotValues(lastSlot, company).base,
    ratePerKm: prices.ratePerKm,
    minCharge: prices.minCharge,
    waitingRatePerHour: prices.waitingRatePerHour ?? '',
    acceptsReturnLoads: lastSlot?.acceptsReturnLoads ?? false,
  };
}
