import { createHash } from 'node:crypto';

import { deliveryInputSchema } from '@fleetbook/domain/deliveries/deliveries.schemas';
import type { StopKind } from '@fleetbook/domain/deliveries/stops.schemas';
import type { Column } from '@fleetbook/domain/imports/columns';
import type { ImportProblem } from '@fleetbook/domain/imports/imports.schemas';

import type { Geocoder } from '../../../ports/geocoder';
import { type DeliveryFields, resolveDeliveryFields } from '../../deliveries/delivery-fields';
import type { Layout } from '../file/layout';
import type { TableRow } from '../file/read-table';
import { readCargo } from './read-cargo';
import { readTown } from './read-town';
import { readWindow } from './read-window';
import { addProblem, getText, type Question, quoteCell, type RowReader } from './row-reader';

/** A stop's other fields have a column of their own name. */
const COLUMN_SUFFIX_BY_FIELD: Record<string, string> = {
  address: 'street',
  windowStart: 'from',
  windowEnd: 'until',
};

export interface CheckedRow extends TableRow {
  problems: ImportProblem[];
  questions: Question[];
  fields?: DeliveryFields;
  fingerprint?: string;
}

interface CheckContext {
  geocoder: Geocoder;
  layout: Layout;
  answerByQuestionId: RowReader['answerByQuestionId'];
}

/** Reads a row into the form's input, and validates and resolves it as a submitted form. */
export async function checkRow({ geocoder, ...context }: CheckContext, row: TableRow): Promise<CheckedRow> {
  const { cells } = row;
  if (cells.surplus !== undefined)
    return { ...row, problems: [describeSurplus(cells.surplus)], questions: [] };

  const reader: RowReader = { ...context, cells, problemByColumn: new Map(), questions: [] };
  for (const { column } of context.layout.columns) {
    if (getText(reader, column)?.includes('\ufffd')) {
      addProblem(reader, column, 'Some characters are unreadable. Save the file as XLSX or CSV UTF-8');
    }
  }
  const result = deliveryInputSchema.safeParse({
    pickup: await readStop(reader, 'pickup', geocoder),
    dropoff: await readStop(reader, 'dropoff', geocoder),
    ...readCargo(reader),
  });

  const hasReadingProblem = reader.problemByColumn.size > 0;
  for (const { code, path, message } of result.error?.issues ?? []) {
    // A stop's value is absent only when reading it has failed, and that problem names the cause.
    const isConsequence = hasReadingProblem && code === 'invalid_type' && path.length > 1;
    if (!isConsequence) addProblem(reader, getColumn(path), message);
  }

  const checkedRow = { ...row, problems: [...reader.problemByColumn.values()], questions: reader.questions };
  if (!result.success || hasReadingProblem) return checkedRow;

  const fields = await resolveDeliveryFields(geocoder, result.data);
  return { ...checkedRow, fields, fingerprint: createFingerprint(fields) };
}

async function readStop(reader: RowReader, kind: StopKind, geocoder: Geocoder): Promise<object> {
  const { town, postcode = getText(reader, `${kind}.postcode`) } = await readTown(reader, kind, geocoder);
  const street = getText(reader, `${kind}.street`);
  return {
    address: street === undefined ? town?.name : [street, postcode].filter(Boolean).join(', '),
    lat: town?.lat,
    lng: town?.lng,
    city: town?.name,
    country: town?.country,
    // Without a town the row is refused anyway, and any zone serves to find the window's own problems.
    ...readWindow(reader, kind, town?.timeZone ?? 'UTC'),
    contactName: getText(reader, `${kind}.contactName`),
    contactPhone: getText(reader, `${kind}.contactPhone`),
    notes: getText(reader, `${kind}.notes`),
  };
}

function getColumn(path: PropertyKey[]): Column {
  // Columns are named after the schema's paths, except for those in COLUMN_SUFFIX_BY_FIELD.
  return path.map((key) => COLUMN_SUFFIX_BY_FIELD[String(key)] ?? String(key)).join('.') as Column;
}

function describeSurplus(surplus: string | number): ImportProblem {
  return {
    header: null,
    columnLetter: null,
    value: quoteCell(surplus),
    message:
      'The row has more cells than the header. Put a value that contains the separator in quotation marks',
    isQuestion: false,
  };
}

/** Leaves out contacts and notes, so that a corrected phone number does not make a second delivery. */
function createFingerprint(fields: DeliveryFields): string {
  const { orderNumber, cargo, weightKg, pallets, truckType } = fields;
  const stops = [fields.pickup, fields.dropoff].map((stop) => [
    stop.address,
    stop.lat,
    stop.lng,
    stop.windowStart,
    stop.windowEnd,
  ]);
  const identity = JSON.stringify([orderNumber, stops, cargo, weightKg, pallets, truckType]);
  return createHash('sha256').update(identity).digest('hex');
}
