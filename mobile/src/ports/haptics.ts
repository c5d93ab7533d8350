export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  /** Never throws: feedback is optional. */
  play: (feedback: HapticFeedback) => void;
}
