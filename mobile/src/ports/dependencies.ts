import { type ComponentType, createContext, useContext } from 'react';

import type { AppLifecycle } from './app-lifecycle';
import type { AuthService } from './auth-service';
import type { BackgroundTask } from './background-task';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DatePicker } from './date-picker';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './document-picker';
import type { Haptics } from './haptics';
import type { IdGenerator } from './id-generator';
import type { KeepAwake } from './keep-awake';
import type { Links } from './links';
import type { Localization } from './localization';
import type { Location } from './location';
import type { MapProps } from './map';
import type { Network } from './network';
import type { OutboxStore } from './outbox-store';
import type { Photos } from './photos';
import type { Push } from './push';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the phone and the network. An entry point chooses the implementations. */
export interface AppDependencies {
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  WebSocket: new (url: string, protocols?: string | string[]) => WebSocket;
  appLifecycle: AppLifecycle;
  authService: AuthService;
  backgroundTask: BackgroundTask;
  clipboard: Clipboard;
  clock: Clock;
  datePicker: DatePicker;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  idGenerator: IdGenerator;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  links: Links;
  localization: Localization;
  location: Location;
  MapView: ComponentType<MapProps>;
  network: Network;
  outboxStore: OutboxStore;
  photos: Photos;
  push: Push;
  secureStorage: SecureStorage;
  sharing: Sharing;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) throw new Error('useDependencies was called outside DependenciesContext');
  return dependencies;
}
