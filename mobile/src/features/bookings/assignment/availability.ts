import type { RowContentProps } from '../../../ui/list-row';
import type { Formatter } from '../../../ui/format/use-formatter';

interface Occupiable {
  busyUntil: string | null;
}

/** The subtitle of a driver's or truck's row. `freeText` applies when it has no overlapping job. */
export function describeAvailability(
  { busyUntil }: Occupiable,
  freeText: string,
  formatter: Formatter,
): Pick<RowContentProps, 'subtitle' | 'subtitleTone'> {
  return busyUntil === null
    ? { subtitle: freeText, subtitleTone: 'secondary' }
    : {
        subtitle: `On another job until ${formatter.formatShortDayTime(busyUntil)}`,
        subtitleTone: 'warning',
      };
}

export function sortFreeFirst<Option extends Occupiable>(options: Option[]): Option[] {
  return [...options].sort(
    (left, right) => Number(left.busyUntil !== null) - Number(right.busyUntil !== null),
  );
}
