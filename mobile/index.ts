import { registerRootComponent } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openDatabaseSync } from 'expo-sqlite';
import { AsyncStorage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';

import { androidDatePicker } from './src/adapters/date-picker/android-date-picker';
import { createIosDatePicker } from './src/adapters/date-picker/ios-date-picker';
import { expoBackgroundTask } from './src/adapters/expo-background-task';
import { expoDocumentPicker } from './src/adapters/expo-document-picker';
import { expoHaptics } from './src/adapters/expo-haptics';
import { createExpoKeepAwake } from './src/adapters/expo-keep-awake';
import { expoLinks } from './src/adapters/expo-links';
import { getExpoLocalization } from './src/adapters/expo-localization';
import { expoLocation } from './src/adapters/expo-location';
import { createExpoNetwork } from './src/adapters/expo-network';
import { expoPhotos } from './src/adapters/expo-photos';
import { createExpoPush } from './src/adapters/expo-push';
import { expoSecureStorage } from './src/adapters/expo-secure-storage';
import { expoSharing } from './src/adapters/expo-sharing';
import { createHttpAuthService } from './src/adapters/http-auth-service';
import { NativeMapView } from './src/adapters/map/native-map-view';
import { nativeAppLifecycle } from './src/adapters/native-app-lifecycle';
import { createNativeDialogs } from './src/adapters/native-dialogs';
import { createSqliteOutboxStore } from './src/adapters/sqlite-outbox-store';
import { createApp } from './src/create-app';
import type { AppDependencies } from './src/ports/dependencies';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
if (!serverUrl) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the Fleetbook server');

const dependencies: AppDependencies = {
  serverUrl,
  fetch,
  WebSocket,
  appLifecycle: nativeAppLifecycle,
  authService: createHttpAuthService({ serverUrl, fetch }),
  backgroundTask: expoBackgroundTask,
  clipboard: { copyText: async (text) => void (await setStringAsync(text)) },
  clock: { now: () => new Date() },
  datePicker: Platform.OS === 'ios' ? createIosDatePicker() : androidDatePicker,
  dialogs: createNativeDialogs(),
  documentPicker: expoDocumentPicker,
  haptics: expoHaptics,
  idGenerator: { generateId: randomUUID },
  keepAwake: createExpoKeepAwake(),
  keyValueStorage: AsyncStorage,
  links: expoLinks,
  localization: getExpoLocalization(),
  location: expoLocation,
  MapView: NativeMapView,
  network: createExpoNetwork(),
  outboxStore: createSqliteOutboxStore(openDatabaseSync('outbox.db')),
  photos: expoPhotos,
  push: createExpoPush(),
  secureStorage: expoSecureStorage,
  sharing: expoSharing,
};

registerRootComponent(createApp(dependencies));
