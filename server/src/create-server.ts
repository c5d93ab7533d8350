import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { ApiError } from '@fleetbook/domain/common/errors';
import { MAX_JSON_BODY_BYTES } from '@fleetbook/domain/common/limits';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import { authRoutes } from './features/auth/auth.routes';
import { bookingRoutes } from './features/bookings/bookings.routes';
import { capacityRoutes } from './features/capacity/capacity.routes';
import { carrierRoutes } from './features/carriers/carriers.routes';
import { companyRoutes } from './features/companies/companies.routes';
import { deliveryRoutes } from './features/deliveries/deliveries.routes';
import { eventRoutes } from './features/events/events.routes';
import { exportRoutes } from './features/exports/exports.routes';
import { fleetRoutes } from './features/fleet/fleet.routes';
import { importRoutes } from './features/imports/imports.routes';
import { invoiceRoutes } from './features/invoices/invoices.routes';
import { notificationRoutes } from './features/notifications/notifications.routes';
import { paymentRoutes } from './features/payments/payments.routes';
import { placeRoutes } from './features/places/places.routes';
import { problemRoutes } from './features/problems/problems.routes';
import { trackingLinkRoutes } from './features/tracking-links/tracking-links.routes';
import { trackingRoutes } from './features/tracking/tracking.routes';
import { waitingRoutes } from './features/waiting/waiting.routes';
import { checkAccess } from './http/access';
import { handleError } from './http/error-handler';
import { healthRoutes } from './http/health.routes';
import { logRequest } from './http/request-log';

/** Long enough to upload a photo on a weak signal. */
const REQUEST_TIMEOUT_MS = 120_000;

const ROUTES = [
  healthRoutes,
  authRoutes,
  companyRoutes,
  fleetRoutes,
  placeRoutes,
  deliveryRoutes,
  capacityRoutes,
  carrierRoutes,
  bookingRoutes,
  trackingRoutes,
  trackingLinkRoutes,
  problemRoutes,
  eventRoutes,
  notificationRoutes,
  invoiceRoutes,
  waitingRoutes,
  paymentRoutes,
  importRoutes,
  exportRoutes,
];

/** Plugins load on `listen` or `ready`, so the caller can still add hooks and routes. */
export function createServer(context: ServerContext): FastifyInstance {
  const logger: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: (_address, hopIndex) => hopIndex < context.settings.trustedProxyCount,
    frameworkErrors: handleError,
  });

  app.decorate('context', context);
  app.decorateRequest('session', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not-found', `No route matches this ${request.method} request`);
  });
  // Later than onRequest, so that a refusal still gets the headers that plugins set there.
  app.addHook('preParsing', checkAccess);
  app.addHook('onResponse', logRequest);

  app.register(helmet);
  app.register(swagger, {
    openapi: {
      info: { title: 'Fleetbook API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  for (const routes of ROUTES) app.register(routes);

  return app;
}
