import type { HapticFeedback, Haptics } from '@fleetbook/mobile/src/ports/haptics';

export interface FakeHaptics extends Haptics {
  playedFeedback: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, play: (feedback) => void playedFeedback.push(feedback) };
}
