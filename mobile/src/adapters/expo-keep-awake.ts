import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../ports/keep-awake';

export function createExpoKeepAwake(): KeepAwake {
  let activationCount = 0;
  return {
    activate() {
      const tag = `fleetbook-${++activationCount}`;
      // Both calls reject on Android while the app has no activity, and then there is no screen to keep on.
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => void deactivateKeepAwake(tag).catch(console.warn);
    },
  };
}
