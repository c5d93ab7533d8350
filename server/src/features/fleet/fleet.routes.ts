import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { driverRoutes } from './drivers.routes';
import { slotRoutes } from './slots.routes';
import { truckRoutes } from './trucks.routes';

export const fleetRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(truckRoutes);
  await app.register(driverRoutes);
  await app.register(slotRoutes);
};
