import { buildCsv, buildRow, previewRows } from '../../../support/server/import-factories';
import { SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

const ALL_SHIPPERS = [...SHIPPER_OFFICE, 'foreignShipper'];

async function createImportRequest({ shipper }) {
  const { id } = await previewRows(shipper, [
    buildRow(),
    buildRow({ 'Pickup date': '03/04/2027', 'Drop-off date': '2027-05-01' }),
  ]);
  return { params: { id } };
}

const OWN_IMPORT = { allowed: SHIPPER_OFFICE, createRequest: createImportRequest };

export const ROUTES: RouteTable = {
  'GET /v1/import-template': { allowed: ALL_SHIPPERS },
  'POST /v1/imports': {
    allowed: ALL_SHIPPERS,
    createRequest: () => ({ body: Buffer.from(buildCsv([buildRow()])), contentType: 'text/csv' }),
  },
  'GET /v1/imports/:id/rows': OWN_IMPORT,
  'POST /v1/imports/:id/check': OWN_IMPORT,
  'POST /v1/imports/:id/confirm': OWN_IMPORT,
  'POST /v1/imports/:id/answers': {
    allowed: SHIPPER_OFFICE,
    createRequest: async (parties) => ({
      ...(await createImportRequest(parties)),
      body: { questionId: 'dateOrder', answer: 'dayFirst' },
    }),
  },
};
