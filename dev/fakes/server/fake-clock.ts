import type { Clock } from '@fleetbook/server/ports/clock';
import { add, type Duration } from 'date-fns';

export interface FakeClock extends Clock {
  setTime: (time: Date | string) => void;
  advance: (duration: Duration) => void;
}

export function createFakeClock(startTime: Date): FakeClock {
  let currentTime = startTime;
  return {
    now: () => new Date(currentTime),
    setTime: (time) => {
      currentTime = new Date(time);
    },
    advance: (duration) => {
      currentTime = add(currentTime, duration);
    },
  };
}
