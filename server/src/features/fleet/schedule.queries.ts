import {
  type DayState,
  SCHEDULE_DAY_COUNT,
  type ScheduleDay,
} from '@fleetbook/domain/fleet/schedule.schemas';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { selectHolds } from '../bookings/holds.queries';

/** Returns the days of all `truckIds` from `today` on, in date order. A day runs from midnight in `timeZone`. */
export async function readScheduleDays(
  database: Database,
  truckIds: string[],
  { today, timeZone }: { today: string; timeZone: string },
): Promise<(ScheduleDay & { truckId: string })[]> {
  const holds = selectHolds(database).select('bookings.id').where(sql<boolean>`
    bookings.truck_id = truck.id
    and tstzrange(hold_start, hold_end) && tstzrange(
      day.date::timestamp at time zone ${timeZone}, (day.date + 1)::timestamp at time zone ${timeZone}
    )`);

  const { rows } = await sql<{ truckId: string; date: string; state: DayState }>`
    select truck.id as truck_id, day.date, case
      when exists ${holds} then 'booked'
      when exists (
        select from slots
        where slots.truck_id = truck.id and published and day.date between from_date and to_date
      ) then 'offered'
      else 'free'
    end as state
    from unnest(${truckIds}::uuid[]) as truck (id)
    cross join (
      select ${today}::date + day_index as date from generate_series(0, ${SCHEDULE_DAY_COUNT - 1}) as day_index
    ) as day
    order by day.date`.execute(database);
  return rows;
}
