import { BOTH_OFFICES, FOREIGN_ADMINS } from '../actors';
import type { RouteTable } from '../route-table';

const EXPORT = {
  allowed: [...BOTH_OFFICES, ...FOREIGN_ADMINS],
  createRequest: () => ({ query: { from: '2027-01-01', to: '2027-01-31' } }),
};

export const ROUTES: RouteTable = {
  'GET /v1/exports/deliveries': EXPORT,
  'GET /v1/exports/invoices': EXPORT,
};
