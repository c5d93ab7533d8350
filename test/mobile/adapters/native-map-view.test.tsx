import { NativeMapView } from '@fleetbook/mobile/src/adapters/map/native-map-view';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { animateToRegion, Marker, redrawMarker } from 'react-native-maps';

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const animateToRegion = jest.fn();
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View {...props} />;
  }
  const redrawMarker = jest.fn();
  const Marker = jest.fn(function Marker({ children, ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw: redrawMarker }));
    return <View testID="marker" {...props} />;
  });
  return { __esModule: true, default: MapView, Marker, Polyline: View, animateToRegion, redrawMarker };
});

const WARSAW = { lat: 52, lng: 21 };
const BERLIN = { lat: 52.5, lng: 13 };

function createVehicle(index, overrides = {}) {
  const vehicle = { id: `v${index}`, position: { ...WARSAW }, heading: 90, isStale: false };
  return { ...vehicle, accessibilityLabel: `Truck ${index}`, ...overrides };
}

function createMap(props) {
  return (
    <NativeMapView
      accessibilityLabel="Map"
      fitKey="first"
      fitCoordinates={[WARSAW]}
      onVehiclePress={() => {}}
      {...props}
    />
  );
}

function renderReadyMap(props = {}) {
  render(createMap(props));
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
  act(() => jest.runOnlyPendingTimers());
  jest.clearAllMocks();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('renders one of 500 markers again when one vehicle moves', () => {
  renderReadyMap({ vehicles: Array.from({ length: 500 }, (_, index) => createVehicle(index)) });
  const vehicles = Array.from({ length: 500 }, (_, index) => createVehicle(index));
  vehicles[7].position = BERLIN;

  screen.rerender(createMap({ vehicles }));

  expect(Marker.mock.calls.map(([props]) => props.accessibilityLabel)).toEqual(['Truck 7']);
});

test('redraws a marker once when it turns stale', () => {
  renderReadyMap({ vehicles: [createVehicle(1)] });

  screen.rerender(createMap({ vehicles: [createVehicle(1, { isStale: true })] }));
  act(() => jest.runOnlyPendingTimers());

  expect(redrawMarker).toHaveBeenCalledTimes(1);
});

test.each([
  ['appends the marker of a vehicle that is listed first', [3, 1, 2], ['Truck 1', 'Truck 2', 'Truck 3']],
  ['keeps the order of the markers when the vehicles are sorted again', [2, 1], ['Truck 1', 'Truck 2']],
  ['hides the marker of a vehicle that has left, without removing it', [2], ['hidden', 'Truck 2']],
  ['reuses the marker of a vehicle that has left', [2, 3], ['Truck 3', 'Truck 2']],
])('%s', (_title, indexes, expectedLabels) => {
  renderReadyMap({ vehicles: [createVehicle(1), createVehicle(2)] });

  screen.rerender(createMap({ vehicles: indexes.map((index) => createVehicle(index)) }));

  const labels = screen
    .getAllByTestId('marker')
    .map(({ props }) => (props.opacity === 0 ? 'hidden' : props.accessibilityLabel));
  expect(labels).toEqual(expectedLabels);
});

test('leaves the camera alone while the fit key is unchanged', () => {
  renderReadyMap();

  screen.rerender(createMap({ fitCoordinates: [BERLIN] }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('centres the camera on the coordinates when the fit key changes', () => {
  renderReadyMap();

  screen.rerender(createMap({ fitKey: 'second', fitCoordinates: [WARSAW, BERLIN] }));

  expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 52.25, longitude: 17 });
});

test('reports the centre after the user moves the map', () => {
  const onCenterChange = jest.fn();
  renderReadyMap({ onCenterChange });
  fireEvent(screen.getByLabelText('Map'), 'touchStart');

  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', { latitude: 52.1, longitude: 21.1 });

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 52.1, lng: 21.1 });
});

test('does not report the centre after its own camera move', () => {
  const onCenterChange = jest.fn();
  renderReadyMap({ onCenterChange });

  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', { latitude: 52.1, longitude: 21.1 });

  expect(onCenterChange).not.toHaveBeenCalled();
});
