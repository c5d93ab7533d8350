import type { ServerContext } from '@fleetbook/server/context';
import { connectDatabase } from '@fleetbook/server/database/database';
import { createLogger } from '@fleetbook/server/logger';

import { createFakeMailer, type FakeMailer } from './fakes/server/fake-mailer';
import { createFakeNotifier, type FakeNotifier } from './fakes/server/fake-notifier';
import { createFakePaymentGateway, type FakePaymentGateway } from './fakes/server/fake-payment-gateway';
import { fixedCodeGenerator } from './fakes/server/fixed-code-generator';
import { fixedPlacesGeocoder } from './fakes/server/fixed-places';

export interface FakeContext extends ServerContext {
  mailer: FakeMailer;
  notifier: FakeNotifier;
  paymentGateway: FakePaymentGateway;
}

/** A real database, and a fake for every outside service. */
export function createFakeContext(databaseUrl: string, clock: ServerContext['clock']): FakeContext {
  const logger = createLogger('warn');
  const context: FakeContext = {
    ...connectDatabase(databaseUrl, logger, 8),
    logger,
    clock,
    geocoder: fixedPlacesGeocoder,
    mailer: createFakeMailer(),
    notifier: createFakeNotifier(),
    paymentGateway: createFakePaymentGateway(() => context.settings.publicUrl),
    signInCodeGenerator: fixedCodeGenerator,
    settings: {
      publicUrl: 'http://localhost',
      trustedProxyCount: 0,
      signInRequestsPerIpPerHour: 100_000,
      signInCodesPerEmailPerHour: 1000,
      // The fixed code is no secret, and every test signs in several users.
      signInCodeHashCost: 16,
    },
  };
  return context;
}
