import { EVERYONE } from '../actors';
import type { RouteTable } from '../route-table';

export const ROUTES: RouteTable = {
  // Without an upgrade, the route has no content. A socket authenticates with its first message.
  'GET /v1/events': { allowed: EVERYONE, status: 404 },
};
