import Big from 'big.js';

import { roundMoney } from '../common/money';
import type { Slot } from '../fleet/slots.schemas';

export interface PriceEstimate {
  price: string;
  isMinimumCharge: boolean;
}

export function calculatePrice(
  slot: Pick<Slot, 'ratePerKm' | 'minCharge' | 'currency'>,
  distanceKm: number,
): PriceEstimate {
  const distanceCharge = new Big(slot.ratePerKm).times(distanceKm);
  const isMinimumCharge = distanceCharge.lt(slot.minCharge);
  return {
    price: roundMoney(isMinimumCharge ? slot.minCharge : distanceCharge, slot.currency),
    isMinimumCharge,
  };
}
