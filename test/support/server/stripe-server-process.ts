// A second instance on a test's database and loopback Stripe, for the test to kill. It prints its URL when ready.
import { createStripeGateway } from '@fleetbook/server/adapters/stripe/stripe-gateway';
import { createServer } from '@fleetbook/server/create-server';

import { createFakeContext } from '../../../dev/fake-context';
import { createFakeClock } from '../../../dev/fakes/server/fake-clock';
import { STRIPE_SECRETS } from './loopback-stripe';

const [databaseUrl, apiUrl, time] = process.argv.slice(2);
const context = createFakeContext(databaseUrl, createFakeClock(new Date(time)));
const paymentGateway = createStripeGateway({ ...STRIPE_SECRETS, apiUrl, logger: context.logger });
console.log(await createServer({ ...context, paymentGateway }).listen({ host: '127.0.0.1', port: 0 }));
