import { buildErrorResponse } from '../../test/createFakeServer';
import { createSyncFixture } from '../../test/createSyncFixture';
import { buildMembership } from '../../test/factories/membership';
import { buildScouting } from '../../test/factories/scouting';
import { buildTreatment } from '../../test/factories/treatment';
import { buildUnit } from '../../test/factories/unit';

const LOCAL_URI = 'local-photo:photo-1';
const UPLOAD_RESPONSE = { status: 201, data: { url: '/photos/uploaded' } };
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

test('a mutation sent past a failed upload is counted, so that its advice is pulled soon', async () => {
  const { engine, server } = await createPhotoFixture();
  server.setRoute('POST /photos', () => 'timeout');
  await engine.saveRecords('scouting', [scouting]);
  await engine.saveRecords('treatment', [buildTreatment()]);

  await engine.requestSync();

  expect(engine.statusStore.getState().sentMutationCount).toBe(1);
});

describe('while an upload keeps failing', () => {
  /** The queued edit adds the photo and moves the scouting from unit-2 to unit-1. */
  async function createFailingFixture(response: 'timeout' | { status: number } = { status: 500 }) {
    const fixture = await createSyncFixture({
      unit: ['unit-1', 'unit-2', 'unit-3'].map((id) => buildUnit({ id })),
      membership: [buildMembership({ id: 'membership-1' })],
      scouting: [{ ...scouting, unitId: 'unit-2', photoUrls: [] }],
    });
    fixture.photos.storedUris.add(LOCAL_URI);
    fixture.server.setRoute('POST /photos', () => response);
    await fixture.engine.saveRecords('scouting', [scouting]);
    return fixture;
  }

  test.each(['timeout', { status: 503 }] as const)(
    'independent mutations are sent in order (%j)',
    async (response) => {
      const { engine, server } = await createFailingFixture(response);
      await engine.saveRecords('treatment', [buildTreatment({ id: 'treatment-1' })]);
      await engine.deleteRecord('unit', 'unit-3');

      await engine.requestSync();

      expect(server.getRequests('POST /sync')).toMatchObject([
        { body: { mutations: [{ record: { id: 'treatment-1' } }, { record: { id: 'unit-3' } }] } },
      ]);
    },
  );

  test('the failure is reported after the other mutations are sent', async () => {
    const { engine } = await createFailingFixture();
    await engine.saveRecords('treatment', [buildTreatment()]);

    await engine.requestSync();

    expect(engine.statusStore.getState().lastError).toMatchObject({ status: 500 });
  });

  test.each([
    ['scouting', 'scouting-1'],
    ['unit', 'unit-1'],
    ['unit', 'unit-2'],
    ['farm', 'farm-1'],
    ['membership', 'membership-1'],
  ] as const)('the deletion of %s %s does not overtake the scouting', async (entity, id) => {
    const { engine, server, listPendingIds } = await createFailingFixture();
    await engine.deleteRecord(entity, id);

    await engine.requestSync();

    expect(await listPendingIds()).toContain(id);
    expect(server.getRequests('POST /sync')).toEqual([]);
  });

  test('the photo of another scouting is uploaded', async () => {
    const { engine, server, photos, listPendingIds } = await createFailingFixture();
    photos.storedUris.add('local-photo:photo-2');
    await engine.saveRecords('scouting', [
      buildScouting({ id: 'scouting-2', photoUrls: ['local-photo:photo-2'] }),
    ]);
    server.setRoute(
      'POST /photos',
      jest.fn().mockReturnValueOnce('timeout').mockReturnValue(UPLOAD_RESPONSE),
    );

    await engine.requestSync();

    expect(await listPendingIds()).toEqual(['scouting-1']);
  });

  test('a mutation behind many photos is sent after two timeouts', async () => {
    const { engine, server } = await createFailingFixture('timeout');
    const scoutings = Array.from({ length: 120 }, (_, index) => ({ ...scouting, id: `later-${index}` }));
    await engine.saveRecords('scouting', scoutings);
    await engine.saveRecords('treatment', [buildTreatment()]);

    await engine.requestSync();

    expect(server.requests.map(({ route }) => route)).toEqual([
      'POST /photos',
      'POST /photos',
      'POST /sync',
      'GET /sync',
    ]);
  });

  test('a successful retry sends the edits of the scouting in order', async () => {
    const { engine, server } = await createFailingFixture();
    await engine.saveRecords('scouting', [{ ...scouting, photoUrls: [] }]);
    await engine.requestSync();
    server.setRoute('POST /photos', () => UPLOAD_RESPONSE);

    await engine.requestSync();

    expect(server.getRequests('POST /sync').flatMap(({ body }) => body.mutations)).toMatchObject([
      { record: { photoUrls: ['/photos/earlier', '/photos/uploaded'] } },
      { record: { photoUrls: [] } },
    ]);
  });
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
