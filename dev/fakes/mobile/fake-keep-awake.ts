import type { KeepAwake } from '@fleetbook/mobile/src/ports/keep-awake';

export interface FakeKeepAwake extends KeepAwake {
  isActive: () => boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let activationCount = 0;
  return {
    isActive: () => activationCount > 0,
    activate() {
      activationCount += 1;
      return () => {
        activationCount -= 1;
      };
    },
  };
}
