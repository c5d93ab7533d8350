import { readdirSync } from 'node:fs';

import type { FullConfig, Reporter, Suite } from '@playwright/test/reporter';

import { writeContactSheets } from './contact-sheets';
import { findUncapturedRoutes } from './route-coverage';
import { CAPTURE_ANNOTATION } from './screenshot-files';

const SPEC_DIRECTORY = 'test/browser/screenshots';

/** Writes the contact sheets of a run. A run of all screenshot specs fails if a route was not captured. */
export default class ScreenshotReporter implements Reporter {
  private screenshotSuite: Suite | undefined;

  onBegin(_config: FullConfig, suite: Suite) {
    this.screenshotSuite = suite.suites.find(({ title }) => title === 'screenshots');
  }

  async onEnd() {
    if (!this.screenshotSuite) return;
    const captures = this.screenshotSuite
      .allTests()
      .flatMap((test) => test.annotations)
      .filter(({ type }) => type === CAPTURE_ANNOTATION)
      .map(({ description }) => JSON.parse(description ?? ''));

    for (const screen of new Set(captures.map((capture) => capture.screen))) {
      const states = captures.filter((capture) => capture.screen === screen).map(({ state }) => state);
      await writeContactSheets(screen, states);
    }

    const specCount = readdirSync(SPEC_DIRECTORY).filter((file) => file.endsWith('.spec.ts')).length;
    if (captures.length === 0 || this.screenshotSuite.suites.length < specCount) return;

    const uncapturedRoutes = findUncapturedRoutes(captures.map(({ pathname }) => pathname));
    if (uncapturedRoutes.length === 0) return;
    console.error(`Routes without a screenshot:\n${uncapturedRoutes.join('\n')}`);
    return { status: 'failed' as const };
  }
}
