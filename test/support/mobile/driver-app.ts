import { getDelivery } from '@fleetbook/mobile/src/features/deliveries/deliveries.api';
import { waitFor } from '@testing-library/react-native';

import { createFakeLocation } from '../../../dev/fakes/mobile/fake-location';
import { renderApp } from './render-app';

/** Launches the app as the driver of `job`, on its trip screen, with location allowed unless `access` says otherwise. */
export function openTrip(
  { driver, delivery },
  { access = {}, path = `/trips/${delivery.id}`, dependencies = {} } = {},
) {
  const location = createFakeLocation();
  Object.assign(location.access, { foreground: 'granted' }, access);
  return renderApp({ user: driver, path, dependencies: { location, ...dependencies } });
}

/** Delivers the fix number `index` of a drive west from Warsaw: 5 s and about 135 m after the previous one. */
export async function emitNextFix({ clock, location }, index) {
  clock.advance(5000);
  const fix = { lat: 52.2, lng: (20_900 - index * 2) / 1000, at: clock.now().toISOString() };
  await location.emitFixes([fix]);
  return fix;
}

export function waitForServer({ shipper, delivery }, expected) {
  return waitFor(async () => expect(await getDelivery(shipper, delivery.id)).toMatchObject(expected));
}

export function waitForTracking({ dependencies }, isTracking) {
  return waitFor(async () => expect(await dependencies.location.isTracking()).toBe(isTracking));
}

/** The cache is written at most once a second. */
export function waitForCache({ dependencies }, text) {
  return waitFor(() => expect(dependencies.keyValueStorage.entries.get('query-cache')).toContain(text));
}

export function restartApp(app, path = '/') {
  app.unmount();
  return renderApp({ dependencies: app.dependencies, path });
}
