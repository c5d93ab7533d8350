import { getLocalDate } from '@fleetbook/domain/common/time-zones';
import {
  checkImportRows,
  confirmImport,
  uploadImport,
} from '@fleetbook/mobile/src/features/imports/imports.api';
import { addDays } from 'date-fns/addDays';

import type { FakeClock } from '../fakes/server/fake-clock';
import type { DemoCompanies } from './demo-companies';

/** Two drafts for next week, imported from a spreadsheet. */
export async function seedImportedDrafts(clock: FakeClock, { mazovia }: DemoCompanies): Promise<void> {
  const date = getLocalDate(addDays(clock.now(), 8), 'Europe/Warsaw');
  const csv = [
    'Order;Pickup street;Pickup town;Pickup date;Pickup from;Pickup until;Drop-off town;Drop-off date;Drop-off from;Drop-off until;Cargo;Weight;Pallets;Truck type',
    `PO-88101;Annopol 17;Warsaw, PL;${date};06:00;08:00;Poznań, PL;${date};12:00;16:00;Cereal bars;5 400;12;Rigid`,
    `PO-88102;Annopol 17;Warsaw, PL;${date};08:00;10:00;Gdańsk, PL;${date};15:00;18:00;Fruit juice;9 120,5;16;Rigid`,
  ].join('\n');

  const { id } = await uploadImport(mazovia, 'Next week.csv', await new Blob([csv]).arrayBuffer());
  await checkImportRows(mazovia, id);
  await confirmImport(mazovia, id);
}
