import { SHIPPER_OFFICE } from '../actors';
import type { RouteTable } from '../route-table';

const ANY_SHIPPER_OFFICE = [...SHIPPER_OFFICE, 'foreignShipper'];

export const ROUTES: RouteTable = {
  'GET /v1/carriers': { allowed: ANY_SHIPPER_OFFICE },
  'GET /v1/carriers/:id': {
    allowed: ANY_SHIPPER_OFFICE,
    returnsSharedRecord: true,
    createRequest: ({ carrier }) => ({ params: { id: carrier.company.id } }),
  },
  'PUT /v1/carriers/:id/preference': {
    allowed: ANY_SHIPPER_OFFICE,
    returnsSharedRecord: true,
    createRequest: ({ carrier }) => ({
      params: { id: carrier.company.id },
      body: { preference: 'preferred' },
    }),
  },
};
