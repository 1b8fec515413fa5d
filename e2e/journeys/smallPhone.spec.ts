import { expect } from '@playwright/test';

import { createAccount } from '../support/createAccount';
import { test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

test('"Add unit" ends to the left of the action button', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.tapControls('Create farm');
  await phone.fillFields({ 'Farm name': 'Rose Hill' });
  await phone.tapControls('Save farm');

  const addUnitBox = (await phone.getControl('Add unit').boundingBox())!;
  const actionButtonBox = (await phone.getControl('Actions').boundingBox())!;

  expect(addUnitBox.x + addUnitBox.width).toBeLessThan(actionButtonBox.x);
});
