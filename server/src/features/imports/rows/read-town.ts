import { createHash } from 'node:crypto';

import type { StopKind } from '@fleetbook/domain/deliveries/stops.schemas';
import type { Place } from '@fleetbook/domain/places/places.schemas';

import { formatCountry } from '../../../formats/countries';
import type { Geocoder } from '../../../ports/geocoder';
import { addProblem, askQuestion, getText, quoteCell, type RowReader } from './row-reader';
const LEADING_POSTCODE = /^\d[\d -]*\d(?= )/;

/** The cell holds a name, and optionally a postcode before it and a region or country after a comma. */
export async function readTown(
  reader: RowReader,
  kind: StopKind,
  geocoder: Geocoder,
): Promise<{ town?: Place; postcode?: string }> {
  const column = `${kind}.town` as const;
  const text = getText(reader, column);
  if (text === undefined) return { town: addProblem(reader, column, 'Enter the town') };

  const postcode = LEADING_POSTCODE.exec(text)?.[0];
  const [name = '', ...areas] = text
    .replace(LEADING_POSTCODE, '')
    .split(',')
    .map((part) => part.trim());
  const country = getText(reader, `${kind}.country`);
  const towns = await geocoder.findTowns({ name, areas: areas.filter(Boolean), country });

  if (towns.length <= 1) {
    const message =
      country === undefined
        ? 'No town has this name. Check the spelling'
        : `No town has this name in “${quoteCell(country)}”. Check the spelling, and write the country as a code such as PL`;
    return { town: towns[0] ?? addProblem(reader, column, message), postcode };
  }

  const options = towns.map((town) => ({ value: getTownKey(town), label: describeTown(town) }));
  // Rows with different postcodes can mean different towns of one name, so each postcode is asked separately.
  const subject = [postcode ?? getText(reader, `${kind}.postcode`), name].filter(Boolean).join(' ');
  const question = {
    id: createHash('sha256')
      .update(JSON.stringify([subject.toLowerCase(), options]))
      .digest('hex'),
    title: `Which town is ${quoteCell(subject)}?`,
    options,
  };
  const answer = askQuestion(reader, column, question, 'Several towns have this name');
  return { town: towns.find((town) => getTownKey(town) === answer), postcode };
}

function getTownKey({ lat, lng }: Place): string {
  return `${lat},${lng}`;
}

function describeTown({ name, region, country }: Place): string {
  return [...new Set([name, region, formatCountry(country)])].filter(Boolean).join(', ');
}
