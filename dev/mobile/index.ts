import '@expo/metro-runtime';

import { createHttpAuthService } from '@fleetbook/mobile/src/adapters/http-auth-service';
import { createApp } from '@fleetbook/mobile/src/create-app';
import { createApiClient } from '@fleetbook/mobile/src/sync/api-client';
import { readToken } from '@fleetbook/mobile/src/sync/session-storage';
import { registerRootComponent } from 'expo';

import { createFakeClipboard } from '../fakes/mobile/fake-clipboard';
import { createFakeDependencies } from '../fakes/mobile/fake-dependencies';
import { createFakeLinks } from '../fakes/mobile/fake-links';
import { createFakeNetwork, gateFetch } from '../fakes/mobile/fake-network';
import { createFakeOutboxStore } from '../fakes/mobile/fake-outbox-store';
import { createFakePhotos } from '../fakes/mobile/fake-photos';
import { createFakePush } from '../fakes/mobile/fake-push';
import { createFakeSharing } from '../fakes/mobile/fake-sharing';
import { createFakeStorage } from '../fakes/mobile/fake-storage';
import { drawPhoto } from './draw-photo';
import { fileInputPicker } from './file-input-picker';
import { getElement } from './get-element';
import { ignoreListWarnings } from './ignore-list-warnings';
import { PreviewMapView } from './map/preview-map-view';
import { openLink, shareItem } from './other-apps';
import { connectPhoneControls } from './phone-controls';
import { startPushPolling } from './push-polling';
import { startRouteSimulation } from './route-simulation';
import { SessionMap } from './session-map';

// Browser tests set `serverUrl` to use one export of the preview with several servers.
const serverUrl =
  sessionStorage.getItem('serverUrl') ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  `http://${window.location.hostname}:4000`;

const network = createFakeNetwork();
const fetch = gateFetch((url, init) => window.fetch(url, init), network);
const push = createFakePush(sessionStorage.getItem('pushToken') ?? undefined);
sessionStorage.setItem('pushToken', push.token);

const dependencies = createFakeDependencies({
  serverUrl,
  network,
  fetch,
  push,
  WebSocket: window.WebSocket,
  authService: createHttpAuthService({ serverUrl, fetch }),
  clipboard: createFakeClipboard((text) => navigator.clipboard.writeText(text).catch(console.warn)),
  clock: { now: () => new Date() },
  documentPicker: fileInputPicker,
  keyValueStorage: createFakeStorage(new SessionMap('storage:')),
  links: createFakeLinks(openLink),
  // The phone is where the demo data is, so its times need no zone labels.
  localization: { locale: navigator.language, timeZone: 'Europe/Warsaw', country: 'PL', currency: 'EUR' },
  MapView: PreviewMapView,
  outboxStore: createFakeOutboxStore(new SessionMap('outbox:')),
  photos: createFakePhotos({ fetch, files: new SessionMap('photo:'), captureJpegBase64: drawPhoto }),
  secureStorage: createFakeStorage(new SessionMap()),
  sharing: createFakeSharing(fetch, shareItem),
});

const client = createApiClient({
  baseUrl: serverUrl,
  fetch,
  getToken: () => readToken(dependencies.secureStorage),
});
connectPhoneControls(dependencies);
startRouteSimulation(client, dependencies.location);

// Screenshots set `hideControls`, so that no banner covers the screen.
if (sessionStorage.getItem('hideControls') === null) startPushPolling(client, push);
else getElement('controls', HTMLElement).hidden = true;

ignoreListWarnings();
registerRootComponent(createApp(dependencies));
