// docs/screenshots/README.md describes these environment variables.

import { resolve } from 'node:path';

import { ROOT_DIRECTORY } from '../support/environment';

const width = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const isSmallPhone = width < 360;

export const VIEWPORT = { width, height: isSmallPhone ? 640 : 844 };
export const SAFE_AREA_INSETS = isSmallPhone ? { top: 24, bottom: 16 } : { top: 47, bottom: 34 };

export const SCREENSHOT_DIRECTORY = resolve(
  ROOT_DIRECTORY,
  process.env.SCREENSHOT_DIRECTORY ?? 'docs/screenshots',
);
export const TEXT_PERCENT = Number(process.env.SCREENSHOT_TEXT_PERCENT ?? 100);

/** The names of farms, units, stations, products and members are padded to this many characters. */
export const NAME_LENGTH = Number(process.env.SCREENSHOT_NAME_LENGTH ?? 0);
export const UNIT_SYSTEM = process.env.SCREENSHOT_UNIT_SYSTEM ?? 'metric';
