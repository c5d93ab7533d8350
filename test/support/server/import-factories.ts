import {
  checkImportRows,
  confirmImport,
  listImportRows,
  uploadImport,
} from '@fleetbook/mobile/src/features/imports/imports.api';
import { stringify } from 'csv-stringify/sync';

import { fetchAsUser } from './fetch-as-user';

/** A valid row, keyed by header. */
export function buildRow(overrides = {}) {
  return {
    'Order number': 'PO-1',
    'Pickup street': 'Lipowa 3',
    'Pickup town': 'Łódź',
    'Pickup country': 'PL',
    'Pickup date': '2027-01-25',
    'Pickup from': '06:00',
    'Pickup until': '08:00',
    'Drop-off town': 'Lisbon',
    'Drop-off country': 'PT',
    'Drop-off date': '2027-12-28',
    'Drop-off from': '14:00',
    'Drop-off until': '17:30',
    Cargo: 'Żółty ser, świeży',
    'Weight (kg)': '8000.5',
    Pallets: '18',
    'Truck type': 'Rigid',
    ...overrides,
  };
}

export function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_row, index) => buildRow({ 'Order number': `PO-${index + 1}` }));
}

export function buildCsv(rows, options = {}) {
  return stringify(rows, { header: true, ...options });
}

/** `content` is text or a Buffer. */
export function uploadFile(shipper, content, fileName = 'deliveries.csv') {
  return uploadImport(shipper, fileName, Uint8Array.from(Buffer.from(content)).buffer);
}

/** Returns the checked import, with its first `rows`. */
export async function checkAllRows(shipper, { id }) {
  const checkedImport = await checkImportRows(shipper, id);
  if (checkedImport.rowCountByState.unchecked > 0) return checkAllRows(shipper, { id });
  return { ...checkedImport, rows: (await listImportRows(shipper, id)).items };
}

export async function previewFile(shipper, content, fileName?) {
  return checkAllRows(shipper, await uploadFile(shipper, content, fileName));
}

export function previewRows(shipper, rows) {
  return previewFile(shipper, buildCsv(rows));
}

export async function importRows(shipper, rows) {
  return confirmImport(shipper, (await previewRows(shipper, rows)).id);
}

export async function downloadCsv(user, path, query = {}) {
  const response = await fetchAsUser(user, `${path}?${new URLSearchParams(query)}`);
  return { response, text: Buffer.from(await response.arrayBuffer()).toString() };
}
