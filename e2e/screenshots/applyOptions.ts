import type { Page, Route } from '@playwright/test';

import type { Schemas } from '../../apps/mobile/src/api/types';
import { SYNC_URL_PATTERN } from '../support/environment';
import { NAME_LENGTH, SAFE_AREA_INSETS, TEXT_PERCENT, UNIT_SYSTEM } from './options';

const NAME_PADDING = ' beyond the old stone terraces on the north-eastern boundary';
const NAME_FIELDS: Partial<Record<Schemas['Change']['entity'], string>> = {
  farm: 'name',
  unit: 'name',
  station: 'name',
  treatment: 'product',
  membership: 'displayName',
  user: 'displayName',
  invitation: 'farmName',
};

// Stricter than a phone: the browser ignores the limits that the app sets on the text scale.
const TEXT_SCALE_STYLESHEET = `
  body, body * { text-size-adjust: ${TEXT_PERCENT}% }
  body [style*=MaterialDesignIcons] { text-size-adjust: 100% }`;

async function rewritePulledRecords(route: Route): Promise<void> {
  // route.fetch would succeed in an offline context.
  if (
    !(await route
      .request()
      .frame()
      .evaluate(() => navigator.onLine))
  )
    return route.abort();
  const response = await route.fetch();
  const json = await response.json();
  for (const { entity, record } of json.changes ?? []) {
    const nameField = NAME_FIELDS[entity as keyof typeof NAME_FIELDS];
    if (nameField && record?.[nameField])
      record[nameField] = record[nameField].padEnd(NAME_LENGTH, NAME_PADDING);
    if (entity === 'user') record.unitSystem = UNIT_SYSTEM;
  }
  await route.fulfill({ response, json });
}

/** Must run before the app loads. */
export async function applyOptions(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript((cssText) => {
    const stylesheet = new CSSStyleSheet();
    stylesheet.replaceSync(cssText);
    document.adoptedStyleSheets.push(stylesheet);
  }, TEXT_SCALE_STYLESHEET);
  if (NAME_LENGTH > 0 || UNIT_SYSTEM !== 'metric') await page.route(SYNC_URL_PATTERN, rewritePulledRecords);
}
