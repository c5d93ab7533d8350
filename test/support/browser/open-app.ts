import type { Page } from '@playwright/test';

import { server } from '../running-server';

/** Opens the preview at `path`: signed in as `user`, or signed out without one. */
export async function openApp(
  page: Page,
  { user, path = '/' }: { user?: { token: string }; path?: string } = {},
) {
  // An empty document of the same origin gives access to the tab's storage, without starting the app.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    ({ serverUrl, token }) => {
      sessionStorage.clear();
      sessionStorage.setItem('serverUrl', serverUrl);
      sessionStorage.setItem('hideControls', '1');
      if (token) sessionStorage.setItem('session-token', token);
    },
    { serverUrl: server.url, token: user?.token },
  );
  await page.goto(path);
}
