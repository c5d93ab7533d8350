import type { Links, RouteDestination } from '@fleetbook/mobile/src/ports/links';

export type OpenedLink =
  | { type: 'url' | 'browserSession'; url: string }
  | { type: 'phone'; phoneNumber: string }
  | { type: 'route'; destination: RouteDestination }
  | { type: 'settings' };

export interface FakeLinks extends Links {
  openedLinks: OpenedLink[];
  /** Set to false for a phone with no app for a link. */
  hasHandler: boolean;
}

/** `onOpen` plays the other app: a browser session returns when its promise resolves. */
export function createFakeLinks(onOpen?: (link: OpenedLink) => Promise<void>): FakeLinks {
  async function openLink(link: OpenedLink): Promise<boolean> {
    if (!links.hasHandler) return false;
    links.openedLinks.push(link);
    await onOpen?.(link);
    return true;
  }

  const links: FakeLinks = {
    openedLinks: [],
    hasHandler: true,
    openUrl: (url) => openLink({ type: 'url', url }),
    callPhone: (phoneNumber) => openLink({ type: 'phone', phoneNumber }),
    openRoute: (destination) => openLink({ type: 'route', destination }),
    openSettings: async () => void (await openLink({ type: 'settings' })),
    openBrowserSession: async (url) =>
      (await openLink({ type: 'browserSession', url })) ? 'returned' : 'dismissed',
  };
  return links;
}
