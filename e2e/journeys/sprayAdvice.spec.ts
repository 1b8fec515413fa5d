import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { MAIN_FARM, OWNER } from '../support/seed';

test('repeating a spray on advice protects the unit until the entry is deleted', async ({ phone }) => {
  const sprayAdvice = phone.getCard('advice-card', /Spray .*before/);
  await phone.signIn(OWNER);
  await phone.openFarm(MAIN_FARM);
  await phone.openUnit('North slope');
  await expect(sprayAdvice).toBeVisible();
  await expect(phone.getCard('protection-card')).toContainText('Not protected');

  await phone.tapControls('Log treatment', 'Fosetyl 80 WG', 'Save treatment');

  await phone.syncUntilVisible(phone.getCard('protection-card', 'Protected until'));
  await expect(phone.getCard('advice-card')).toContainText('Protected until');

  // The deletion also restores the seed for the next run against the same server.
  await phone.tapControls(/^Fosetyl 80 WG,/, 'Delete treatment', 'Delete');
  await phone.syncUntilVisible(sprayAdvice);
});
