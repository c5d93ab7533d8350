import type { Links, RouteDestination } from '@fleetbook/mobile/src/ports/links';

export type OpenedLink =
  | { type: 'url' | 'browserSession'; url: string }
  | { type: 'phone'; phoneNumber: string }
  | { type: 'route'; destination: RouteDestination }
  | { type: 'settings' };

export interface FakeLinks extends Links {
  openedLinks: OpenedLink[];
}

/** `onOpen` plays the other app: a browser session returns when its promise resolves. */
export function createFakeLinks(onOpen?: (link: OpenedLink) => Promise<void>): FakeLinks {
  async function openLink(link: OpenedLink): Promise<boolean> {
    links.openedLinks.push(link);
    await onOpen?.(link);
    return true;
  }

  const links: FakeLinks = {
    openedLinks: [],
    openUrl: (url) => openLink({ type: 'url', url }),
    callPhone: (phoneNumber) => openLink({ type: 'phone', phoneNumber }),
    openRoute: (destination) => openLink({ type: 'route', destination }),
    openSettings: async () => void (await openLink({ type: 'settings' })),
    async openBrowserSession(url) {
      await openLink({ type: 'browserSession', url });
      return 'returned';
    },
  };
  return links;
}
