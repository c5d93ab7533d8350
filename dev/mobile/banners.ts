import { getElement } from './get-element';

const BANNER_DURATION_MS = 5000;

interface Banner {
  title: string;
  body: string;
  onPress?: () => void;
}

/** Shows a banner like a system notification, in place of the previous one. */
export function showBanner({ title, body, onPress }: Banner): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const button = document.createElement('button');
  button.className = 'banner';
  button.append(heading, body);
  button.addEventListener('click', () => {
    button.remove();
    onPress?.();
  });

  getElement('banners', HTMLElement).replaceChildren(button);
  setTimeout(() => button.remove(), BANNER_DURATION_MS);
}
