import { expect } from '@playwright/test';

import { createAccount } from '../support/createAccount';
import { GROWER_FARM, GROWER_UNIT, createGrower } from '../support/createGrower';
import { test } from '../support/fixtures';
import { readLatestMail } from '../support/mailbox';

test('an invited technician accepts and sees the farm in that role', async ({ phone, secondPhone }) => {
  const [grower, technician] = await Promise.all([createGrower(), createAccount('New technician')]);
  await phone.signIn(grower);
  await phone.openFarm(GROWER_FARM);
  await phone.tapControls('Farm menu', 'Edit farm and members', 'Invite a member');
  await phone.fillFields({ Email: technician.email });
  await phone.tapControls('Technician', 'Send invitation');
  await expect(phone.getText('Invited')).toBeVisible();
  await expect.poll(() => readLatestMail(technician.email)).toContain(GROWER_FARM);

  await secondPhone.submitCredentials(technician);
  await secondPhone.tapControls(`Accept the invitation to ${GROWER_FARM}`);
  await expect(secondPhone.getCard('farm-card', GROWER_FARM)).toContainText('Technician');
  await secondPhone.openFarm(GROWER_FARM);
  await secondPhone.openUnit(GROWER_UNIT);
  await secondPhone.selectTab('Info');
  await expect(secondPhone.getText('Only an owner can edit or delete this unit.')).toBeVisible();

  await phone.syncUntilVisible(phone.getText('New technician'));
});
