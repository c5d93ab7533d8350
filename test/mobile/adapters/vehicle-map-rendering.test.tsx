import { NativeMapView } from '@fleetbook/mobile/src/adapters/map/native-map-view';
import { listVehicles } from '@fleetbook/mobile/src/features/tracking/tracking.api';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';

import { UnconnectedWebSocket } from '../../../dev/fakes/mobile/unconnected-web-socket';
import { renderApp } from '../../support/mobile/render-app';
import { server } from '../../support/running-server';
import { createJobLoadedAgo, postPings } from '../../support/server/tracking-factories';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: jest.fn(() => null), Polyline: View };
});

/** Opens the Map tab with 500 copies of one vehicle, and returns a function that moves the second one. */
async function openLargeFleet() {
  const job = await createJobLoadedAgo(server, 1);
  await postPings(job);
  const [vehicle] = (await listVehicles(job.shipper)).items;
  const items = Array.from({ length: 500 }, (_, index) => ({
    ...vehicle,
    id: crypto.randomUUID(),
    reference: `D-${index}`,
  }));
  const sockets = [];
  class ScriptedWebSocket extends UnconnectedWebSocket {
    constructor(url) {
      super(url);
      sockets.push(this);
    }
  }
  const fetch = async (url, init) =>
    url.includes('/v1/vehicles')
      ? new Response(JSON.stringify({ items, nextCursor: null }))
      : server.fetch(url, init);

  const dependencies = { fetch, WebSocket: ScriptedWebSocket, MapView: NativeMapView };
  await renderApp({ user: job.shipper, path: '/map', dependencies });
  await waitFor(() => expect(screen.getByText(/^D-1 · /)).toBeOnTheScreen());

  const at = new Date(Date.parse(vehicle.lastPos.at) + 1000).toISOString();
  const positions = [{ ...vehicle.lastPos, deliveryId: items[1].id, lat: 52.4, lng: 17, at }];
  return () =>
    act(() => sockets.at(-1).onmessage({ data: JSON.stringify({ type: 'positions', positions }) }));
}

/** A row that renders again passes a new props object to its text. */
function listRowProps() {
  return screen.getAllByText(/^D-\d+ · /).map(({ props }) => props);
}

test('a position renders one of 500 markers again', async () => {
  const moveVehicle = await openLargeFleet();
  Marker.mockClear();

  moveVehicle();

  expect(Marker.mock.calls.map(([props]) => props.coordinate)).toEqual([{ latitude: 52.4, longitude: 17 }]);
});

test('a position renders only the row of its vehicle again', async () => {
  const moveVehicle = await openLargeFleet();
  const previousProps = listRowProps();

  moveVehicle();

  const renderedProps = listRowProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map(({ children }) => children)).toEqual([expect.stringMatching(/^D-1 · /)]);
});
