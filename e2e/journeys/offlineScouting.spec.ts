import { expect } from '@playwright/test';

import { GROWER_FARM, createGrower } from '../support/createGrower';
import { test } from '../support/fixtures';
import { createPhotoFile } from '../support/sampleFiles';

test('acceptance 9: a scouting with a photo made offline reaches a second device', async ({
  phone,
  secondPhone,
}) => {
  const grower = await createGrower();
  for (const device of [phone, secondPhone]) {
    await device.signIn(grower);
    await device.openFarm(GROWER_FARM);
    await device.selectTab('Log');
  }

  await phone.setOffline(true);
  await phone.tapControls('Actions', 'Scouting', 'Yes');
  await phone.fillFields({ Incidence: '12', Severity: '3' });
  await phone.chooseFile('Camera', createPhotoFile());
  await expect(phone.getControl('View photo 1')).toBeVisible();
  await phone.tapControls('Save scouting');
  await expect(phone.getCard('log-entry', 'Downy mildew found')).toContainText('Waiting to sync');

  await phone.setOffline(false);
  await expect(phone.getCard('log-entry')).not.toContainText('Waiting to sync');

  const receivedEntry = secondPhone.getCard('log-entry', '12% incidence');
  await secondPhone.syncUntilVisible(receivedEntry);
  await receivedEntry.click();
  const photo = secondPhone.getControl('View photo 1').locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});
