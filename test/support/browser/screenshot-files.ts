export const SCREENSHOT_DIRECTORY = 'screenshots';
export const THEMES = ['light', 'dark'] as const;

/** The test annotation through which `capture` informs the reporter. */
export const CAPTURE_ANNOTATION = 'capture';

export function getScreenshotPath(screen: string, state: string, theme: string) {
  return `${SCREENSHOT_DIRECTORY}/${screen}--${state}--${theme}.png`;
}
