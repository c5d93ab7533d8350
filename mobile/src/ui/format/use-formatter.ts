import { useMemo } from 'react';

import type { Clock } from '../../ports/clock';
import { useDependencies } from '../../ports/dependencies';
import type { Localization } from '../../ports/localization';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { formatDuration } from './durations';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';

export interface Formatter extends NumberFormatter, DateFormatter {
  formatDuration: typeof formatDuration;
}

export function createFormatter(localization: Localization, clock: Clock): Formatter {
  return {
    ...createNumberFormatter(localization.locale),
    ...createDateFormatter(localization, clock),
    formatDuration,
  };
}

export function useFormatter(): Formatter {
  const { localization, clock } = useDependencies();
  const { timeZone } = localization;
  return useMemo(
    () => createFormatter({ ...localization, timeZone }, clock),
    [localization, timeZone, clock],
  );
}
