import type { Clipboard } from '@fleetbook/mobile/src/ports/clipboard';

export interface FakeClipboard extends Clipboard {
  copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: async (text) => void copiedTexts.push(text) };
}
