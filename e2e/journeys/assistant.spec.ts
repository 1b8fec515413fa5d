import { expect } from '@playwright/test';

import { GROWER_FARM, GROWER_UNIT, createGrower } from '../support/createGrower';
import { test } from '../support/fixtures';

// The fake chat server streams one fixed answer. A question's suffix, such as #stall, selects a fault.
const FIRST_WORDS = /three things at once/;
const LAST_WORDS = /sample answer/;

test.beforeEach(async ({ phone }) => {
  await phone.signIn(await createGrower());
  await phone.openFarm(GROWER_FARM);
  await phone.openUnit(GROWER_UNIT);
  await phone.tapControls('Ask');
});

test('an answer shows its first words before its last are sent', async ({ phone }) => {
  await phone.fillFields({ 'Your question': 'When should I spray? #stall' });
  await phone.tapControls('Send');
  await expect(phone.getText(FIRST_WORDS)).toBeVisible();
  await expect(phone.getText(LAST_WORDS)).toBeHidden();

  await phone.tapControls('Stop', 'Edit question');
  await phone.fillFields({ 'Your question': 'When should I spray?' });
  await phone.tapControls('Send');
  await expect(phone.getText(LAST_WORDS)).toBeVisible();
  await expect(phone.getControl('Copy answer')).toBeVisible();
});

test('acceptance 10: a failed answer keeps the question', async ({ phone }) => {
  await phone.fillFields({ 'Your question': 'When should I spray? #fail' });
  await phone.tapControls('Send');

  await expect(phone.getText('Assistant unavailable, try again')).toBeVisible();
  await expect(phone.getText('When should I spray? #fail')).toBeVisible();
});
