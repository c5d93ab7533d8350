import type { AppDependencies } from '@fleetbook/mobile/src/ports/dependencies';
import type { Sharing } from '@fleetbook/mobile/src/ports/sharing';

export type SharedItem =
  { type: 'text'; text: string } | { type: 'file'; fileName: string; mimeType: string; content: ArrayBuffer };

export interface FakeSharing extends Sharing {
  sharedItems: SharedItem[];
}

export function createFakeSharing(
  fetch: AppDependencies['fetch'],
  onShare?: (item: SharedItem) => void,
): FakeSharing {
  const sharedItems: SharedItem[] = [];

  function shareItem(item: SharedItem): void {
    sharedItems.push(item);
    onShare?.(item);
  }

  return {
    sharedItems,
    shareText: async (text) => shareItem({ type: 'text', text }),
    async shareRemoteFile({ url, headers, fileName, mimeType }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`Cannot download ${url}: HTTP status ${response.status}`);
      shareItem({ type: 'file', fileName, mimeType, content: await response.arrayBuffer() });
    },
  };
}
