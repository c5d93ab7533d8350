import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { CAPTURE_ANNOTATION, getScreenshotPath, THEMES } from './screenshot-files';

/** Writes the screen in both themes. Fails on a console error and on a serious accessibility finding. */
export async function capture(page: Page, screen: string, state: string) {
  await page.mouse.move(0, 0);
  for (const theme of THEMES) {
    await page.emulateMedia({ colorScheme: theme });
    await waitUntilSettled(page);
    await page.screenshot({ path: getScreenshotPath(screen, state, theme), animations: 'disabled' });
    expect.soft(await findAccessibilityViolations(page), `axe on ${screen}--${state}--${theme}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });

  expect.soft(await findConsoleErrors(page), `console on ${screen}--${state}`).toEqual([]);
  const description = JSON.stringify({ screen, state, pathname: new URL(page.url()).pathname });
  test.info().annotations.push({ type: CAPTURE_ANNOTATION, description });
}

/** Waits for the fonts, and until the document has not changed for a few frames. Spinners never settle. */
function waitUntilSettled(page: Page) {
  return page.evaluate(async () => {
    const [requiredFrameCount, maxFrameCount] = [8, 60];
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < maxFrameCount && stableFrameCount++ < requiredFrameCount; frame++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // The preview's own status bar, and a sheet that a dialog covers: react-native-web removes its role.
    .exclude('#status-bar')
    .exclude('[aria-modal]:not([role])')
    .options({ resultTypes: ['violations'] })
    // These apply only to a browser: scrolling with the Tab key, and HTML's autofill tokens in place of Android's.
    .disableRules(['scrollable-region-focusable', 'autocomplete-valid'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

async function findConsoleErrors(page: Page) {
  const messages = await page.consoleMessages();
  return [
    ...(await page.pageErrors()).map((error) => error.message),
    ...messages
      .filter((message) => message.type() === 'error')
      .map((message) => message.text())
      // Chromium itself logs each refused or dropped request, which the error and offline states need.
      .filter((text) => !/^(Failed to load resource|WebSocket connection to)/.test(text)),
  ];
}
