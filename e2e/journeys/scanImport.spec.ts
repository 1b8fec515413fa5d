import { expect } from '@playwright/test';

import { GROWER_FARM, GROWER_UNIT, createGrower } from '../support/createGrower';
import { test } from '../support/fixtures';
import { createScanFile } from '../support/sampleFiles';

test('an imported scan is stored with its vegetation indices', async ({ phone }) => {
  await phone.signIn(await createGrower());
  await phone.openFarm(GROWER_FARM);
  await phone.tapControls('Farm menu', 'Import a scan');
  await phone.chooseFile('Choose file', createScanFile());
  await phone.tapControls('Save scan');

  await phone.openUnit(GROWER_UNIT);
  await phone.selectTab('Data');
  await expect(phone.getControl('Samples 3')).toBeVisible();
  await expect(phone.getText('Waiting to sync')).toBeHidden();
  await expect(phone.getControl('NDVI 0.80')).toBeVisible();
});
