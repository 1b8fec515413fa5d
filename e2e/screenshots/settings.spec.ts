import { GROWER_FARM, createGrower } from '../support/createGrower';
import { OWNER } from '../support/seed';
import { test } from './fixtures';

test('settings', async ({ phone, captureScreen }) => {
  await phone.signIn(OWNER);
  await phone.tapControls('Settings');
  await captureScreen('settings');
  await phone.tapControls(new RegExp(OWNER.email));
  await captureScreen('edit-name');
  await phone.tapControls('Close', /^Sync status,/);
  await captureScreen('sync-status', { expectedText: 'Up to date' });
  await phone.tapControls('Back', 'Change password');
  await captureScreen('change-password');
  await phone.tapControls('Close', 'Credits');
  await captureScreen('credits');
  await phone.tapControls('Back', 'Delete account');
  await captureScreen('delete-account');
  await phone.tapControls('Close', 'Sign out');
  await captureScreen('settings-sign-out');
});

test('denied notifications', async ({ phone, captureScreen }) => {
  await phone.setPermission('notification', 'denied');
  await phone.signIn(OWNER);
  await phone.tapControls('Settings');
  await captureScreen('settings-denied', { topText: 'Notifications' });
});

test('a change that the server rejects', async ({ phone, secondPhone, captureScreen }) => {
  const grower = await createGrower();
  for (const device of [phone, secondPhone]) {
    await device.signIn(grower);
    await device.openFarm(GROWER_FARM);
  }
  await phone.setOffline(true);
  await phone.tapControls('Actions', 'Scouting', 'No');
  await phone.fillFields({ Notes: 'Rows 1 to 12 are clean.' });
  await phone.tapControls('Save scouting', /^Offline/);

  await secondPhone.tapControls('Farm menu', 'Edit farm and members', 'Delete farm');
  await Promise.all([
    secondPhone.page.waitForResponse((response) => response.request().method() === 'POST'),
    secondPhone.tapControls('Delete farm'),
  ]);
  await phone.setOffline(false);
  await captureScreen('sync-status-error', { expectedText: 'Not saved' });
});
