import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { test as baseTest } from '../support/fixtures';
import { applyOptions } from './applyOptions';
import { SCREENSHOT_DIRECTORY } from './options';
import { takeStableScreenshot, trackPendingRequests } from './stableScreenshot';

interface CaptureOptions {
  /** Text that the screen shows once it is in the intended state. It is scrolled into view. */
  expectedText?: string | RegExp;
  /** Text to scroll to the top of its list. */
  topText?: string | RegExp;
  /** Captures the skeleton that shows while the test stalls one request. */
  isLoading?: boolean;
}

type CaptureScreen = (name: string, options?: CaptureOptions) => Promise<void>;

function scrollToTop(element: HTMLElement | SVGElement): void {
  // The margin keeps the edge of the card around a heading in view.
  element.style.scrollMarginTop = '22px';
  element.scrollIntoView();
}

export const test = baseTest.extend<{ captureScreen: CaptureScreen }>({
  page: async ({ page }, runTest) => {
    await applyOptions(page);
    await page.addInitScript(trackPendingRequests);
    await runTest(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
  captureScreen: async ({ phone }, runTest) => {
    await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
    await runTest(async (name, { expectedText, topText, isLoading = false } = {}) => {
      await expect(phone.getControl('Loading')).toHaveCount(isLoading ? 1 : 0);
      if (topText) {
        // The layout above the text must be final before the list is scrolled.
        await takeStableScreenshot(phone.page);
        await phone.getText(topText).first().evaluate(scrollToTop);
      }
      if (expectedText) await phone.getText(expectedText).first().scrollIntoViewIfNeeded();
      await sharp(await takeStableScreenshot(phone.page, isLoading ? 1 : 0))
        .png({ palette: true, dither: 0 })
        .toFile(join(SCREENSHOT_DIRECTORY, `${name}.png`));
    });
  },
});
