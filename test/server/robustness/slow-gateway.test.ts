import { sweepPendingPayments } from '@fleetbook/server/features/payments/payments.jobs';
import { expect, test } from 'vitest';

import { createPendingPayment } from '../../support/server/payment-factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test('ends the payment sweep before the next one starts, when the gateway hangs', async () => {
  await Promise.all(Array.from({ length: 4 }, () => createPendingPayment(server)));
  server.context.paymentGateway.getCharge = async () => {
    server.clock.advance({ seconds: 20 });
    throw new Error('The fake gateway timed out');
  };
  const startTime = server.clock.now();

  await sweepPendingPayments(server.context);

  expect(server.clock.now() - startTime).toBeLessThan(60_000);
});
