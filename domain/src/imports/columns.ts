import { type StopKind, stopKindSchema } from '../deliveries/stops.schemas';

// The first name of each list is the header that the template and the export use.

const STOP_NAMES = {
  pickup: ['Pickup', 'Loading', 'Collection', 'Origin'],
  dropoff: ['Drop-off', 'Delivery', 'Unloading', 'Destination'],
} as const;

const STOP_COLUMN_NAMES = {
  street: ['street', 'address', 'street address'],
  postcode: ['postcode', 'postal code', 'zip', 'zip code'],
  town: ['town', 'city'],
  country: ['country', 'country code'],
  date: ['date', 'day'],
  from: ['from', 'start', 'window start', 'time from', 'earliest'],
  until: ['until', 'to', 'end', 'window end', 'time to', 'latest'],
  contactName: ['contact', 'contact name'],
  contactPhone: ['phone', 'contact phone', 'telephone'],
  notes: ['notes', 'note', 'instructions'],
} as const;

const CARGO_COLUMN_NAMES = {
  orderNumber: ['Order number', 'Order', 'Order no', 'Order ref', 'PO', 'PO number'],
  cargo: ['Cargo', 'Goods', 'Commodity', 'Cargo description'],
  weightKg: ['Weight (kg)', 'Weight', 'Weight in kg', 'Gross weight', 'Gross weight (kg)', 'kg'],
  pallets: ['Pallets', 'Pallet count', 'Number of pallets', 'No. of pallets'],
  truckType: ['Truck type', 'Truck', 'Vehicle', 'Vehicle type', 'Equipment'],
  minTemperatureC: ['Min temperature (°C)', 'Min temperature', 'Minimum temperature', 'Min temp'],
  maxTemperatureC: ['Max temperature (°C)', 'Max temperature', 'Maximum temperature', 'Max temp'],
} as const;
export type Column = keyof typeof CARGO_COLUMN_NAMES | `${StopKind}.${keyof typeof STOP_COLUMN_NAMES}`;

/** Only a workbook's numeric cells are numbers. Empty cells are absent. */
export type RowCells = Partial<Record<Column, string | number>>;

// The cast restores the key type, which Object.entries widens to string.
const NAMES_BY_COLUMN = new Map([
  ...Object.entries(CARGO_COLUMN_NAMES),
  ...stopKindSchema.options.flatMap((kind) =>
    Object.entries(STOP_COLUMN_NAMES).map(([key, suffixes]) => [
      `${kind}.${key}`,
      STOP_NAMES[kind].flatMap((prefix) => suffixes.map((suffix) => `${prefix} ${suffix}`)),
    ]),
  ),
] as [Column, readonly string[]][]);

/** A file needs at least one column of each group. */
const REQUIRED_COLUMN_GROUPS: [Column, ...Column[]][] = [
  ['pickup.town'],
  ['pickup.date', 'pickup.from'],
  ['dropoff.town'],
  ['dropoff.date', 'dropoff.from'],
  ['cargo'],
  ['weightKg'],
  ['pallets'],
  ['truckType'],
];

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const COLUMN_BY_HEADER = new Map(
  [...NAMES_BY_COLUMN].flatMap(([column, names]) => names.map((name) => [normalizeHeader(name), column])),
);

/** Ignores case, spaces and punctuation. */
export function findColumn(header: string): Column | undefined {
  return COLUMN_BY_HEADER.get(normalizeHeader(header));
}

export function getHeader(column: Column): string {
  return NAMES_BY_COLUMN.get(column)?.[0] ?? column;
}

export function listMissingColumns(columns: Column[]): Column[] {
  return REQUIRED_COLUMN_GROUPS.filter((group) => !group.some((column) => columns.includes(column))).map(
    ([column]) => column,
  );
}

/** Returns A for index 0 and AA for index 26. */
export function getColumnLetter(index: number): string {
  const prefix = index < 26 ? '' : getColumnLetter(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}
