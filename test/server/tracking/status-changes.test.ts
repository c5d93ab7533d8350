import { expect, test } from 'vitest';
import { createJobInStatus } from '../../support/server/factories';
import { startTestServer } from '../../support/server/test-server';
const server = await startTestServer();
test('stores the proof with Delivered', async () => {
  const { delivery } = await createJobInStatus(server, 'delivered');
  expect(delivery).toMatchObject({ status: 'delivered', proof: { recipient: 'J. Weber' } });
});
