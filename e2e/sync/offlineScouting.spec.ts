import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { listPendingRecordIds } from '../../apps/mobile/src/sync/outbox';
import { buildScouting } from '../../apps/mobile/test/factories/scouting';
import { buildUnit } from '../../apps/mobile/test/factories/unit';
import { createAccount } from '../support/createAccount';
import { createSyncClient } from './createSyncClient';
import { createFarm } from './farmSetup';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGOQi2IAAAESAHnXDZJ4AAAAAElFTkSuQmCC',
  'base64',
);

async function createTwoDevices(baseUrl: string) {
  const account = await createAccount();
  const phone = await createSyncClient({ baseUrl, account });
  const tablet = await createSyncClient({ baseUrl, account });
  const farmId = await createFarm(phone);
  const unit = buildUnit({ id: randomUUID(), farmId });
  await phone.engine.saveRecords('unit', [unit]);
  await phone.syncNow();
  const scouting = buildScouting({ id: randomUUID(), farmId, unitId: unit.id, notes: 'Oil spots in row 4' });
  return { phone, tablet, scouting };
}

test('acceptance 9: a scouting logged offline shows locally, then on a second device', async ({
  baseURL,
}) => {
  const { phone, tablet, scouting } = await createTwoDevices(baseURL!);

  phone.isOnline = false;
  await phone.engine.saveRecords('scouting', [scouting]);
  await phone.engine.requestSync();
  await tablet.syncNow();
  expect(await phone.listRecords('scouting')).toMatchObject([{ notes: 'Oil spots in row 4' }]);
  expect(await tablet.listRecords('scouting')).toEqual([]);

  phone.isOnline = true;
  await phone.syncNow();
  await tablet.syncNow();
  expect(await tablet.listRecords('scouting')).toMatchObject([
    { id: scouting.id, notes: 'Oil spots in row 4' },
  ]);
  expect(await listPendingRecordIds(phone.engine.database)).toEqual([]);
});

test('a photo whose upload response was dropped reaches a second device once', async ({ baseURL }) => {
  const { phone, tablet, scouting } = await createTwoDevices(baseURL!);
  phone.photos.appendToFormData = async (formData, fieldName) =>
    formData.append(fieldName, new File([ONE_PIXEL_PNG], 'leaf.png', { type: 'image/png' }));
  await phone.engine.saveRecords('scouting', [{ ...scouting, photoUrls: [phone.photos.storePhoto()] }]);

  await phone.syncWithFault({ kind: 'dropResponse', skipCount: 0 });
  await phone.syncNow();
  await tablet.syncNow();

  const [{ photoUrls }] = await tablet.listRecords('scouting');
  expect(photoUrls).toEqual([expect.stringMatching(/^\/photos\//)]);
  const response = await tablet.engine.apiClient.get(photoUrls[0]);
  expect(response.headers['content-type']).toMatch(/^image\//);
});
