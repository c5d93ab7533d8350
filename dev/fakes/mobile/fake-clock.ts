import type { Clock } from '@fleetbook/mobile/src/ports/clock';

export interface FakeClock extends Clock {
  advance: (durationMs: number) => void;
}

export function createFakeClock(initialTime: Date | string = '2027-01-11T09:00:00Z'): FakeClock {
  let timeMs = new Date(initialTime).getTime();
  return {
    now: () => new Date(timeMs),
    advance(durationMs) {
      timeMs += durationMs;
    },
  };
}
