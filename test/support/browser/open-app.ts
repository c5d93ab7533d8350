import { getProfile } from '@fleetbook/mobile/src/features/companies/companies.api';
import type { Page } from '@playwright/test';

import { server } from '../running-server';
import { createClient } from '../server/factories';

interface OpenOptions {
  /** Signed out without one. */
  user?: { token: string };
  path?: string;
  /** Further entries of the tab's storage, such as the preview's switches. */
  storage?: Record<string, string>;
}

/** Launches the preview at `path`, with an empty cache. */
export async function openApp(page: Page, { user, path = '/', storage }: OpenOptions = {}) {
  const entries = {
    serverUrl: server.url,
    hideControls: '1',
    ...(user && (await getSessionEntries(user))),
    ...storage,
  };

  // An empty document of the same origin gives access to the tab's storage, without starting the app.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate((entries) => {
    sessionStorage.clear();
    Object.assign(sessionStorage, entries);
  }, entries);
  await page.goto(path);
}

/** What a completed sign-in leaves in the preview's storage. */
async function getSessionEntries({ token }: { token: string }) {
  const profile = await getProfile(createClient(server, token));
  return { 'session-token': token, 'storage:profile': JSON.stringify(profile) };
}
