import type { OpenedLink } from '../fakes/mobile/fake-links';
import type { SharedItem } from '../fakes/mobile/fake-sharing';
import { showBanner } from './banners';

const POPUP_POLL_INTERVAL_MS = 250;

/** Stands in for the apps that a phone would open. */
export async function openLink(link: OpenedLink): Promise<void> {
  switch (link.type) {
    case 'url':
      return void window.open(link.url, '_blank', 'noopener');
    case 'browserSession':
      return showPopup(link.url);
    case 'phone':
      return showBanner({ title: 'Phone', body: `A phone would now call ${link.phoneNumber}.` });
    case 'route':
      return showBanner({
        title: 'Maps',
        body: `A phone would now show the route to ${'address' in link.destination ? link.destination.address : 'the pin'}.`,
      });
    case 'settings':
      return showBanner({ title: 'Settings', body: 'In the preview, use the switches beside the phone.' });
  }
}

/** Stands in for the share sheet. */
export function shareItem(item: SharedItem): void {
  if (item.type === 'text') return showBanner({ title: 'Share', body: item.text });

  const href = URL.createObjectURL(new Blob([item.content], { type: item.mimeType }));
  Object.assign(document.createElement('a'), { href, download: item.fileName }).click();
}

function showPopup(url: string): Promise<void> {
  const popup = window.open(url, '_blank', 'popup,width=390,height=640');
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (popup?.closed === false) return;
      clearInterval(timer);
      resolve();
    }, POPUP_POLL_INTERVAL_MS);
  });
}
