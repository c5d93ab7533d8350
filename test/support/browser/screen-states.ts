import { ApiError, type ErrorBody, type ErrorCode } from '@fleetbook/domain/common/errors';
import type { Page, Route } from '@playwright/test';

/**
 * `request` is a method and the start of a path, such as `GET /v1/trucks`; `*` stands for one path segment.
 * Returns a function that lets later requests through again.
 */
async function interceptRequests(page: Page, request: string, handleRoute: (route: Route) => unknown) {
  const pattern = new RegExp(`^${request.replaceAll('*', '[^/]+')}`);
  const handler = (route: Route) => {
    const { pathname } = new URL(route.request().url());
    return pattern.test(`${route.request().method()} ${pathname}`) ? handleRoute(route) : route.fallback();
  };
  await page.route('**/v1/**', handler);
  return () => page.unroute('**/v1/**', handler);
}

/** The loading or submitting state, until the app's request timeout of 15 seconds. */
export function holdRequests(page: Page, request: string) {
  return interceptRequests(page, request, () => undefined);
}

/** The error or refused state. */
export function failRequests(
  page: Page,
  request: string,
  code: ErrorCode = 'internal-error',
  context: Pick<ErrorBody, 'fieldErrors' | 'details'> = {},
) {
  const { status, message } = new ApiError(code, `Injected failure of ${request}`);
  return interceptRequests(page, request, (route) =>
    route.fulfill({ status, json: { code, message, ...context } }),
  );
}

/** The offline state of a screen that has no cached data. */
export function dropRequests(page: Page, request: string) {
  return interceptRequests(page, request, (route) => route.abort('internetdisconnected'));
}

/** The offline state of a screen that is already open. */
export function setOffline(page: Page, isOffline = true) {
  return page.context().setOffline(isOffline);
}

export function setNarrowViewport(page: Page) {
  return page.setViewportSize({ width: 320, height: 640 });
}

/** Scales the text that is on the page now, as a phone at 200% does. A browser has no such setting. */
export function doubleTextSize(page: Page) {
  return page.evaluate(async () => {
    window.fleetbookPreview.setFontScale(2);
    await new Promise(requestAnimationFrame);

    // A browser ignores `maxFontSizeMultiplier`, which limits display sizes, screen titles, tab labels, step labels and avatars.
    const maxScaleByFontSize = { '42px': 1.15, '30px': 1.2, '26px': 1.4, '21px': 1.7 };
    const elements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight, textAlign } = getComputedStyle(element);
      const isScreenTitle = element.role === 'heading' && textAlign === 'center' && fontSize === '17px';
      const scale = isScreenTitle
        ? 1.5
        : (maxScaleByFontSize[fontSize] ??
          (element.closest('[role="tab"], [role="progressbar"], [aria-hidden="true"]') ? 1.2 : 2));
      return { element, fontSize, lineHeight, scale };
    });
    for (const { element, fontSize, lineHeight, scale } of sizes) {
      element.style.fontSize = `calc(${scale} * ${fontSize})`;
      element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
    }
  });
}
