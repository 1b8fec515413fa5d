import { buildErrorResponse } from '../../test/createFakeServer';
import { createSyncFixture } from '../../test/createSyncFixture';
import { buildScouting } from '../../test/factories/scouting';
import { buildUnit } from '../../test/factories/unit';

const LOCAL_URI = 'local-photo:photo-1';
const scouting = buildScouting({ id: 'scouting-1', photoUrls: ['/photos/earlier', LOCAL_URI] });

async function createPhotoFixture() {
  const fixture = await createSyncFixture();
  fixture.photos.storedUris.add(LOCAL_URI);
  return fixture;
}

test('pushes the scouting with the uploaded URL and deletes the local file', async () => {
  const { engine, server, photos } = await createPhotoFixture();
  await engine.saveRecords('scouting', [scouting]);

  await engine.requestSync();

  expect(server.getRecords('scouting')[0].photoUrls).toEqual(['/photos/earlier', '/photos/photo-1']);
  expect(photos.storedUris.size).toBe(0);
});

test('pushes a new unit before it uploads a photo of that unit', async () => {
  const { engine, server } = await createPhotoFixture();
  await engine.saveRecords('unit', [buildUnit({ id: 'unit-2' })]);
  await engine.saveRecords('scouting', [{ ...scouting, unitId: 'unit-2' }]);

  await engine.requestSync();

  expect(server.requests.map(({ route }) => route)).toEqual([
    'POST /sync',
    'POST /photos',
    'POST /sync',
    'GET /sync',
  ]);
});

test('keeps a photo on the device while the server fails to create its unit', async () => {
  const { engine, server } = await createPhotoFixture();
  server.rejectMutations(500, 'A server error occurred.');
  await engine.saveRecords('unit', [buildUnit({ id: 'unit-2' })]);
  await engine.saveRecords('scouting', [{ ...scouting, unitId: 'unit-2' }]);

  await engine.requestSync();

  expect(server.getRequests('POST /photos')).toEqual([]);
});

test('a failed upload keeps the scouting queued and the file on the device', async () => {
  const { engine, server, photos, listPendingIds } = await createPhotoFixture();
  server.setRoute('POST /photos', () => 'timeout');
  await engine.saveRecords('scouting', [scouting]);

  await engine.requestSync();

  expect(await listPendingIds()).toEqual(['scouting-1']);
  expect([...photos.storedUris]).toEqual([LOCAL_URI]);
});

test('a local URI that is saved again after its upload keeps the photo', async () => {
  const { engine, server } = await createPhotoFixture();
  await engine.saveRecords('scouting', [scouting]);
  await engine.requestSync();

  await engine.saveRecords('scouting', [{ ...scouting, notes: 'Edited' }]);
  await engine.requestSync();

  expect(server.getRecords('scouting')).toMatchObject([
    { notes: 'Edited', photoUrls: ['/photos/earlier', '/photos/photo-1'] },
  ]);
  expect(server.getRequests('POST /photos')).toHaveLength(1);
});

test.each([
  [buildErrorResponse(400, 'This file is not an image.'), 'This file is not an image.'],
  [{ status: 413 }, 'The photo is too large.'],
])('a refused photo is reported and the scouting syncs without it', async (response, message) => {
  const { engine, server, listLocalRejections } = await createPhotoFixture();
  server.setRoute('POST /photos', () => response);
  await engine.saveRecords('scouting', [scouting]);

  await engine.requestSync();

  expect(server.getRecords('scouting')[0].photoUrls).toEqual(['/photos/earlier']);
  expect(await listLocalRejections()).toMatchObject([{ kind: 'photo', message }]);
});

test('a missing photo file does not block the outbox', async () => {
  const { engine, listPendingIds, listLocalRejections } = await createSyncFixture();
  await engine.saveRecords('scouting', [scouting]);

  await engine.requestSync();

  expect(await listPendingIds()).toEqual([]);
  expect(await listLocalRejections()).toMatchObject([{ message: 'The photo is no longer on this phone.' }]);
});

test('a scouting of a deleted unit leaves one rejection, whose dismissal deletes the photo', async () => {
  const { engine, server, photos, listLocalRejections } = await createPhotoFixture();
  server.setRoute('POST /photos', () => buildErrorResponse(404, 'Not found.'));
  server.rejectMutations(404, 'Not found.');
  await engine.saveRecords('scouting', [scouting]);
  await engine.requestSync();
  const rejections = await listLocalRejections();
  expect(rejections).toMatchObject([{ kind: 'upsert' }]);

  await engine.dismissRejection(rejections[0]);

  expect(photos.storedUris.size).toBe(0);
});
