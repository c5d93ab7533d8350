import { deleteCurrentSession } from '@fleetbook/mobile/src/features/auth/auth.api';
import { getProfile, removeMember } from '@fleetbook/mobile/src/features/companies/companies.api';
import { listDeliveries } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { startConnectionRecovery } from '@fleetbook/mobile/src/sync/connection-recovery';
import { storeSignedOutToken } from '@fleetbook/mobile/src/sync/token-revocation';
import { waitFor } from '@testing-library/react-native';

import { createTestDependencies } from '../../support/mobile/test-dependencies';
import { restoreSync, startSignedInSync } from '../../support/mobile/test-sync';
import { server } from '../../support/running-server';
import { addMember, createShipper } from '../../support/server/factories';

test('stays signed in when the keychain is locked at launch', async () => {
  const shipper = await createShipper(server);
  const { dependencies } = await startSignedInSync(shipper);
  dependencies.secureStorage.isLocked = true;

  const { getSession } = await restoreSync(dependencies);

  expect(getSession()).toMatchObject({ status: 'signedIn', profile: { email: shipper.email } });
});

test('sends the token once a locked keychain is unlocked', async () => {
  const shipper = await createShipper(server);
  const { dependencies } = await startSignedInSync(shipper);
  dependencies.secureStorage.isLocked = true;
  const { sync } = await restoreSync(dependencies);
  dependencies.secureStorage.isLocked = false;

  const profile = await getProfile(sync.apiClient);

  expect(profile.email).toBe(shipper.email);
});

test('stays signed in when the profile cannot be fetched', async () => {
  const { sync, dependencies, getSession } = await startSignedInSync(await createShipper(server));
  dependencies.network.setOnline(false);

  await sync.refetchResources(['profile']);

  expect(getSession().status).toBe('signedIn');
});

test("stays signed in after a 401 that is a captive portal's", async () => {
  const fetch = async () => new Response('<h1>Hotel Wi-Fi</h1>', { status: 401 });
  const { sync, getSession } = await startSignedInSync(await createShipper(server), { fetch });

  await sync.refetchResources(['profile']);

  expect(getSession().status).toBe('signedIn');
});

test('ends the session and deletes its data when a request finds it revoked', async () => {
  const shipper = await createShipper(server);
  const { sync, dependencies, getSession } = await startSignedInSync(shipper);
  await deleteCurrentSession(shipper);

  await listDeliveries(sync.apiClient).catch(() => undefined);

  await waitFor(() => expect(getSession()).toMatchObject({ status: 'signedOut', hasExpired: true }));
  expect([...dependencies.secureStorage.entries, ...dependencies.keyValueStorage.entries]).toEqual([]);
});

test("clears the company's cache when a request finds the member removed", async () => {
  const admin = await createShipper(server);
  const dispatcher = await addMember(admin, { role: 'dispatcher' });
  const { sync, queryClient, getSession } = await startSignedInSync(dispatcher);
  queryClient.setQueryData(['deliveries'], ['D-1001']);
  await removeMember(admin, dispatcher.member.uid);

  await listDeliveries(sync.apiClient).catch(() => undefined);

  await waitFor(() => expect(getSession()).toMatchObject({ status: 'signedIn', profile: { member: null } }));
  expect(queryClient.getQueryData(['deliveries'])).toBeUndefined();
});

test('revokes a token that was signed out offline when the connection returns', async () => {
  const shipper = await createShipper(server);
  const { sync, dependencies } = await restoreSync(createTestDependencies());
  dependencies.network.setOnline(false);
  await storeSignedOutToken(dependencies, shipper.token);
  const stopRecovery = startConnectionRecovery(sync, dependencies);

  dependencies.network.setOnline(true);

  await waitFor(() => expect(getProfile(shipper)).rejects.toMatchObject({ code: 'unauthenticated' }));
  stopRecovery();
});
