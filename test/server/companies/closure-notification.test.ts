import { leaveCompany } from '@fleetbook/mobile/src/features/companies/account.api';
import { expect, test } from 'vitest';

import { createJobWithoutApp } from '../../support/server/booking-factories';
import { watchInbox } from '../../support/server/inbox';
import { startTestServer } from '../../support/server/test-server';

const server = await startTestServer();

test('tells the shipper that its booked truck is gone when the carrier closes', async () => {
  const { shipper, carrier } = await createJobWithoutApp(server);
  const inbox = await watchInbox(shipper);

  await leaveCompany(carrier);

  expect(await inbox.readPushes()).toMatchObject([
    { body: 'The delivery is a draft again. Reason: The company has closed its Fleetbook account.' },
  ]);
});
