import { EVERYONE } from '../actors';
import type { RouteTable } from '../route-table';

export const ROUTES: RouteTable = {
  'GET /health': { allowed: EVERYONE },
  'GET /ready': { allowed: EVERYONE },
  'GET /v1/openapi.json': { allowed: EVERYONE },
};
