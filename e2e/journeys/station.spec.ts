import { expect } from '@playwright/test';

import { GROWER_FARM, GROWER_UNIT, createGrower } from '../support/createGrower';
import { test } from '../support/fixtures';
import { sendStationReading } from '../support/sendStationReading';

test('a linked station shows its first reading under its unit', async ({ phone }) => {
  await phone.signIn(await createGrower());
  await phone.openFarm(GROWER_FARM);
  await phone.tapControls('Stations', 'Link station');
  await phone.fillFields({ 'Station ID': 'RH-01', Name: 'Well mast' });
  await phone.tapControls('Link station');
  await expect(phone.getText('Waiting for the first reading')).toBeVisible();

  await sendStationReading(phone);
  await expect(phone.getText('Connected. Readings are arriving.')).toBeVisible();

  await phone.tapControls('Done', 'Back');
  await phone.openUnit(GROWER_UNIT);
  await phone.selectTab('Data');
  await phone.tapControls(/^Well mast.*Online/);
  await expect(phone.getControl(/^Temperature.*17\.4\s°C/)).toBeVisible();
});
