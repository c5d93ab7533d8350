import { expect, type Page } from '@playwright/test';

import { capture } from './capture';

/** Captures the screen once `text` is on it. */
export async function captureWithText(page: Page, text: string | RegExp, screen: string, state: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, screen, state);
}
