import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { writeProfile } from '@fleetbook/mobile/src/sync/session-storage';
import { expect, test } from 'vitest';

import { answerWithError, createDriverPhone } from '../../support/server/driver-phone';
import { createJobInStatus } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

async function closeAppWithUnsentProof() {
  const job = await createJobInStatus(server, 'atDropoff');
  const phone = await createDriverPhone(job);
  await phone.tap('delivered');
  phone.restart();
  return { ...job, phone };
}

test('sends a proof while the app is closed', async () => {
  const { phone, shipper, delivery } = await closeAppWithUnsentProof();

  await phone.backgroundTask.runTask();

  expect((await getDelivery(shipper, delivery.id)).status).toBe('delivered');
});

test('ends the task once everything is sent', async () => {
  const { phone } = await closeAppWithUnsentProof();

  await phone.backgroundTask.runTask();

  expect(phone.backgroundTask.isScheduled).toBe(false);
});

test('keeps the task after a failed request', async () => {
  const { phone } = await closeAppWithUnsentProof();
  phone.intercept = answerWithError(503, 'service-unavailable');

  await phone.backgroundTask.runTask();

  expect(phone.backgroundTask.isScheduled).toBe(true);
});

test('ends the task after sign-out', async () => {
  const { phone } = await closeAppWithUnsentProof();
  await writeProfile(phone.keyValueStorage, null);

  await phone.backgroundTask.runTask();

  expect(phone.backgroundTask.isScheduled).toBe(false);
});
