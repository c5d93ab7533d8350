import { TRUCK_TYPES } from '@fleetbook/domain/fleet/trucks.schemas';
import {
  type NumberReadings,
  readNumber,
  readTemperature,
  readWeight,
} from '@fleetbook/domain/imports/cell-numbers';
import type { Column } from '@fleetbook/domain/imports/columns';

import { addProblem, chooseReading, getText, type RowReader } from './row-reader';

const DECIMAL_SEPARATOR = {
  id: 'decimalSeparator',
  invalidMessage: 'Write it in digits, such as 18',
  formatValue: (value: number) => String(value),
  getTitle: (text: string) => `Which number is ${text}?`,
  nameByReading: { point: 'the point marks decimals', comma: 'the comma marks decimals' },
} as const;

const TRUCK_TYPE_BY_NAME = new Map([
  ...TRUCK_TYPES.map((type) => [type, type] as const),
  ['refrigerated', 'reefer'],
  ['fridge', 'reefer'],
  ['semi', 'tractor'],
  ['artic', 'tractor'],
]);

/** Returns the unvalidated fields of a delivery other than its stops. */
export function readCargo(reader: RowReader): object {
  return {
    orderNumber: getText(reader, 'orderNumber'),
    cargo: getText(reader, 'cargo'),
    weightKg: readNumberCell(reader, 'weightKg', readWeight),
    pallets: readNumberCell(reader, 'pallets', readNumber),
    minTemperatureC: readNumberCell(reader, 'minTemperatureC', readTemperature),
    maxTemperatureC: readNumberCell(reader, 'maxTemperatureC', readTemperature),
    truckType:
      TRUCK_TYPE_BY_NAME.get(getText(reader, 'truckType')?.toLowerCase() ?? '') ??
      addProblem(reader, 'truckType', `Use one of: ${TRUCK_TYPES.join(', ')}`),
  };
}

function readNumberCell(
  reader: RowReader,
  column: Column,
  read: (text: string) => NumberReadings,
): number | undefined {
  const cell = reader.cells[column];
  if (typeof cell !== 'string') return cell;
  return chooseReading(reader, column, Object.entries(read(cell)), DECIMAL_SEPARATOR);
}
