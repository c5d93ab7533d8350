import type { Delivery } from '../deliveries/deliveries.schemas';
import type { Stop } from '../deliveries/stops.schemas';

export interface Haul extends Pick<Delivery, 'truckType'> {
  pickup: Pick<Stop, 'country'>;
  dropoff: Pick<Stop, 'country'>;
}

interface DrivingRules {
  hoursBeforeBreak: number;
  breakHours: number;
  hoursPerDay: number;
  dailyRestHours: number;
}

/** Regulation (EC) 561/2006. It is also the planning assumption outside the US. */
const EU_RULES: DrivingRules = {
  hoursBeforeBreak: 4.5,
  breakHours: 0.75,
  hoursPerDay: 9,
  dailyRestHours: 11,
};
/** 49 CFR 395.3. */
const US_RULES: DrivingRules = { hoursBeforeBreak: 8, breakHours: 0.5, hoursPerDay: 11, dailyRestHours: 10 };

const PLANNING_SPEEDS_KPH: Record<Haul['truckType'], number> = {
  van: 80,
  rigid: 70,
  tractor: 68,
  reefer: 68,
  flatbed: 65,
};

export function calculateDrivingHours({ truckType }: Haul, distanceKm: number): number {
  return distanceKm / PLANNING_SPEEDS_KPH[truckType];
}

/** Returns the breaks and daily rests that one rested driver takes before completing `drivingHours`. */
export function calculatePauseHours({ truckType, pickup, dropoff }: Haul, drivingHours: number): number {
  const isExempt = truckType === 'van' && pickup.country === dropoff.country;
  if (isExempt) return 0;

  const rules = pickup.country === 'US' ? US_RULES : EU_RULES;
  const restCount = countPauses(drivingHours, rules.hoursPerDay);
  const breakCount =
    restCount * countPauses(rules.hoursPerDay, rules.hoursBeforeBreak) +
    countPauses(drivingHours - restCount * rules.hoursPerDay, rules.hoursBeforeBreak);
  return restCount * rules.dailyRestHours + breakCount * rules.breakHours;
}

/** A pause that falls due on arrival is not counted. */
function countPauses(drivingHours: number, intervalHours: number): number {
  return Math.max(0, Math.ceil(drivingHours / intervalHours) - 1);
}

/** Returns the time from departure to arrival for one rested driver. */
export function calculateTravelHours(haul: Haul, distanceKm: number): number {
  const drivingHours = calculateDrivingHours(haul, distanceKm);
  return drivingHours + calculatePauseHours(haul, drivingHours);
}
