import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import { type Column, getHeader } from '@fleetbook/domain/imports/columns';
import { addDays } from 'date-fns/addDays';

import type { CsvRecord } from '../exports/csv';

/** Returns the header and one example delivery, a week from `now`. */
export function createTemplate(now: Date): CsvRecord[] {
  const date = getLocalDate(addDays(now, 7), 'UTC');
  const example: [Column, string][] = [
    ['orderNumber', 'EXAMPLE-1'],
    ['pickup.street', 'Annopol 17'],
    ['pickup.town', 'Warsaw'],
    ['pickup.country', 'PL'],
    ['pickup.date', date],
    ['pickup.from', '06:00'],
    ['pickup.until', '08:00'],
    ['dropoff.street', 'Westhafenstraße 1'],
    ['dropoff.town', 'Berlin'],
    ['dropoff.country', 'DE'],
    ['dropoff.date', date],
    ['dropoff.from', '17:00'],
    ['dropoff.until', '20:00'],
    ['cargo', 'Packaged food'],
    ['weightKg', '8000'],
    ['pallets', '18'],
    ['truckType', 'Rigid'],
    ['minTemperatureC', ''],
    ['maxTemperatureC', ''],
    ['pickup.contactName', 'Ewa Lis'],
    ['pickup.contactPhone', '0048 601 234 567'],
    ['pickup.notes', 'Gate 2'],
    ['dropoff.contactName', ''],
    ['dropoff.contactPhone', ''],
    ['dropoff.notes', ''],
  ];
  return [example.map(([column]) => getHeader(column)), example.map(([, value]) => value)];
}
