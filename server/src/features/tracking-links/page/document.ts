import { createHash } from 'node:crypto';

import { html, type Html } from './html';
import { REFRESH_SCRIPT } from './refresh-script';
import { STYLES } from './styles';

const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" aria-hidden="true">
  <rect width="100" height="100" rx="24" fill="#1F5AF0"/>
  <path d="M36 62V42a13 13 0 0 1 13-13h12M36 49h24" fill="none" stroke="#FFF" stroke-width="8"/>
  <circle cx="36" cy="70" r="7.5" fill="none" stroke="#FFF" stroke-width="6"/>
  <rect x="57" y="20" width="18" height="18" rx="4" fill="#FFF"/>
</svg>`;

function getHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/** The Content Security Policy: the page's own style and script, and no request except its refresh. */
export const PAGE_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: [getHashSource(STYLES)],
  scriptSrc: [getHashSource(REFRESH_SCRIPT)],
  connectSrc: ["'self'"],
  imgSrc: ['data:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export function renderDocument(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO)}" />
        ${{ markup: `<style>${STYLES}</style><script>${REFRESH_SCRIPT}</script>` }}
      </head>
      <body>
        <header>${{ markup: LOGO }} Fleetbook</header>
        <p id="offline" class="warning" role="status" hidden>
          No connection. This is the last update, and the page keeps trying.
        </p>
        <main id="tracking">${content}</main>
      </body>
    </html>`.markup;
}
