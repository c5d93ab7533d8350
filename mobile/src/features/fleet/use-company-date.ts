import { useDependencies } from '../../ports/dependencies';
import { useCompany } from '../../sync/use-session';
import { toCalendarDate } from '../../ui/format/wall-clock';

/** Today in the company's time zone, as YYYY-MM-DD. */
export function useCompanyDate(): string {
  return toCalendarDate(useDependencies().clock.now(), useCompany().timeZone);
}
