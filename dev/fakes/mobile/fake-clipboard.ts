import type { Clipboard } from '@fleetbook/mobile/src/ports/clipboard';

export interface FakeClipboard extends Clipboard {
  copiedTexts: string[];
}

export function createFakeClipboard(onCopy?: (text: string) => Promise<void>): FakeClipboard {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    async copyText(text) {
      copiedTexts.push(text);
      await onCopy?.(text);
    },
  };
}
