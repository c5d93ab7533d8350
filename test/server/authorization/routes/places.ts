import { ALL_USERS } from '../actors';
import type { RouteTable } from '../route-table';

export const ROUTES: RouteTable = {
  'GET /v1/places': { allowed: ALL_USERS, createRequest: () => ({ query: { query: 'Warsaw' } }) },
};
