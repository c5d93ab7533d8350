import { createServer } from '@fleetbook/server/create-server';

import { closeOpenTrips } from './actors';
import type { RouteRequest } from './send-request';

interface RouteExpectation {
  /** The actors who may call the route; see actors.ts. All others must be refused. */
  allowed: string[];
  /** Creates the records that one valid request needs, in the companies of `parties`. */
  createRequest?: (parties) => RouteRequest | Promise<RouteRequest>;
  /** The status that an allowed actor gets, if it is not 200. */
  status?: number;
  /** The error codes that a refused member can get, if not `forbidden` or `not-found`. */
  refusalCodes?: string[];
  /** The fields in which an id of another company is valid. */
  sharedIdFields?: string[];
  /** The route returns a record that other companies are meant to see, such as a carrier's profile. */
  returnsSharedRecord?: boolean;
  /** The route changes its caller's session or membership, so it needs actors of its own. */
  changesCaller?: boolean;
}

/** Keyed by method and URL, as in `POST /v1/bookings/:id/accept`. */
export type RouteTable = Record<string, RouteExpectation>;

/** Each file in routes/ holds one feature's table. The malformed-input test also starts from these requests. */
export const ROUTE_TABLE: RouteTable = Object.assign(
  {},
  ...Object.values(import.meta.glob('./routes/*.ts', { eager: true, import: 'ROUTES' })),
);

/** Returns the options of each route that the server registers, keyed as in a RouteTable. */
export async function readRegisteredRoutes({ context }) {
  const routes = {};
  const app = createServer(context);
  app.addHook('onRoute', (route) => {
    // Fastify adds a HEAD route with the handler and hooks of each GET route.
    for (const method of [route.method].flat())
      if (method !== 'HEAD') routes[`${method} ${route.url}`] = route;
  });
  await app.ready();
  await app.close();
  return routes;
}

export async function createValidRequest(routeName, parties): Promise<RouteRequest> {
  const { createRequest } = ROUTE_TABLE[routeName];
  if (!createRequest) return {};
  await closeOpenTrips(parties);
  return createRequest(parties);
}
