import { CURRENCIES } from '@fleetbook/domain/common/money';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { currencies } from 'countries-list/currencies';
import countryNames from 'countries-list/minimal/countries.en.min.json';

import type { SelectOption } from '../../../ui/form/select-field';
import { formatTimeZone } from '../../../ui/format/date-formatter';

// The names come from packages because Hermes has no Intl.DisplayNames or Intl.supportedValuesOf.

const collator = new Intl.Collator('en');

function compareLabels(first: SelectOption, second: SelectOption): number {
  return collator.compare(first.label, second.label);
}

export const COUNTRY_OPTIONS: SelectOption[] = Object.entries(countryNames)
  .map(([value, label]) => ({ value, label }))
  .sort(compareLabels);

export const CURRENCY_OPTIONS: SelectOption[] = CURRENCIES.map((code) => ({
  value: code,
  label: `${code} · ${currencies[code].name}`,
}));

const TIME_ZONE_OPTIONS: SelectOption[] = timeZones
  .map((zone) => ({
    value: zone.name,
    label: formatTimeZone(zone.name),
    description: `${zone.countryName} · ${zone.alternativeName}`,
  }))
  .sort(compareLabels);

/** Includes `selectedZone`, because a phone can report a name that the list lacks, such as Europe/Kiev or UTC. */
export function listTimeZoneOptions(selectedZone: string): SelectOption[] {
  if (TIME_ZONE_OPTIONS.some((option) => option.value === selectedZone)) return TIME_ZONE_OPTIONS;
  return [{ value: selectedZone, label: formatTimeZone(selectedZone) }, ...TIME_ZONE_OPTIONS];
}

export function getOptionLabel(options: SelectOption[], value: string): string {
  return options.find((option) => option.value === value)?.label ?? value;
}
