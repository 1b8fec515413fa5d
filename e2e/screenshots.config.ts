import { defineConfig } from '@playwright/test';

import baseConfig, { PHONE_OPTIONS } from './playwright.config';
import { VIEWPORT } from './screenshots/options';
import { getMainFarmTimeZone } from './support/seed';

export default defineConfig({
  ...baseConfig,
  projects: [
    {
      name: 'screenshots',
      testDir: 'screenshots',
      fullyParallel: true,
      use: {
        ...PHONE_OPTIONS,
        viewport: VIEWPORT,
        deviceScaleFactor: 2,
        timezoneId: getMainFarmTimeZone(new Date()),
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
