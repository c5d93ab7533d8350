import type { AppDependencies } from '@fleetbook/mobile/src/ports/dependencies';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeAuthService } from './fake-auth-service';
import { createFakeBackgroundTask } from './fake-background-task';
import { createFakeClipboard, type FakeClipboard } from './fake-clipboard';
import { createFakeClock } from './fake-clock';
import { createFakeDatePicker, type FakeDatePicker } from './fake-date-picker';
import { createFakeDialogs, type FakeDialogs } from './fake-dialogs';
import { createFakeDocumentPicker } from './fake-document-picker';
import { createFakeKeepAwake, type FakeKeepAwake } from './fake-keep-awake';
import { createFakeLinks, type FakeLinks } from './fake-links';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { FakeMapView } from './fake-map-view';
import { createFakeNetwork, type FakeNetwork, gateFetch, gateWebSocket } from './fake-network';
import { createFakeOutboxStore } from './fake-outbox-store';
import { createFakePhotos, type FakePhotos } from './fake-photos';
import { createFakePush, type FakePush } from './fake-push';
import { createFakeSharing, type FakeSharing } from './fake-sharing';
import { createFakeStorage, type FakeStorage } from './fake-storage';
import { UnconnectedWebSocket } from './unconnected-web-socket';

export interface FakeDependencies extends AppDependencies {
  appLifecycle: FakeAppLifecycle;
  clipboard: FakeClipboard;
  datePicker: FakeDatePicker;
  dialogs: FakeDialogs;
  keepAwake: FakeKeepAwake;
  keyValueStorage: FakeStorage;
  links: FakeLinks;
  location: FakeLocation;
  network: FakeNetwork;
  photos: FakePhotos;
  push: FakePush;
  secureStorage: FakeStorage;
  sharing: FakeSharing;
}

/** `network.setOnline(false)` also cuts a `fetch` and a `WebSocket` given in `overrides`. */
export function createFakeDependencies(overrides: Partial<FakeDependencies> = {}): FakeDependencies {
  const network = overrides.network ?? createFakeNetwork();
  const fetch = gateFetch(overrides.fetch ?? rejectRequest, network);

  return {
    serverUrl: 'http://localhost',
    appLifecycle: createFakeAppLifecycle(),
    authService: createFakeAuthService(network),
    backgroundTask: createFakeBackgroundTask(),
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    datePicker: createFakeDatePicker(),
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(),
    haptics: { play: () => undefined },
    idGenerator: { generateId: () => crypto.randomUUID() },
    keepAwake: createFakeKeepAwake(),
    keyValueStorage: createFakeStorage(),
    links: createFakeLinks(),
    localization: { locale: 'en-GB', country: 'PL', timeZone: 'Europe/Warsaw', currency: 'EUR' },
    location: createFakeLocation(),
    MapView: FakeMapView,
    outboxStore: createFakeOutboxStore(),
    photos: createFakePhotos({ fetch }),
    push: createFakePush(),
    secureStorage: createFakeStorage(),
    sharing: createFakeSharing(fetch),
    ...overrides,
    network,
    fetch,
    WebSocket: gateWebSocket(overrides.WebSocket ?? UnconnectedWebSocket, network),
  };
}

async function rejectRequest(url: string): Promise<Response> {
  throw new TypeError(`Cannot request ${url}: createFakeDependencies was given no fetch`);
}
