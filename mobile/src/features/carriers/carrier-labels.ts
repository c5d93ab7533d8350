import { calculateOnTimePercent } from '@fleetbook/domain/carriers/carrier-record';
import type { CarrierPreference, CarrierRecord } from '@fleetbook/domain/carriers/carriers.schemas';

import type { Formatter } from '../../ui/format/use-formatter';
import type { Tone } from '../../ui/theme';

export const PREFERENCE_LABELS: Record<
  CarrierPreference,
  { label: string; description: string; tone: Tone }
> = {
  preferred: { label: 'Preferred', description: 'Listed first when you find capacity', tone: 'accent' },
  standard: { label: 'Standard', description: 'Listed like any other carrier', tone: 'neutral' },
  blocked: { label: 'Blocked', description: 'Never listed. Current bookings stay', tone: 'danger' },
};

/** Returns undefined for a new carrier. */
export function formatOnTimeShare(record: CarrierRecord, formatter: Formatter): string | undefined {
  const percent = calculateOnTimePercent(record);
  return percent === null ? undefined : formatter.formatPercent(percent / 100);
}

/** 98% on time · 41 jobs */
export function formatCarrierRecord(record: CarrierRecord, formatter: Formatter): string {
  const share = formatOnTimeShare(record, formatter);
  return share === undefined
    ? 'New carrier'
    : `${share} on time · ${formatter.formatCount(record.deliveredCount, 'job')}`;
}
