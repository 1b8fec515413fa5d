import type { EntityName } from '../src/api/types';
import { listRecords } from '../src/storage/recordQueries';
import { listPendingRecordIds } from '../src/sync/outbox';
import { listRejections } from '../src/sync/rejections';
import { createFakeServer, type RecordSet } from './createFakeServer';
import { createTestSyncEngine, type TestSyncEngineOptions } from './createTestSyncEngine';
import { buildFarm } from './factories/farm';
import { buildUnit } from './factories/unit';
import { createFakePhotoService } from './services/createFakePhotoService';
import { openNodeDatabase } from './services/openNodeDatabase';

/** Creates a sync engine that has pulled one farm, one unit and `records` from a fake server. */
export async function createSyncFixture(
  records: RecordSet = {},
  options: Partial<TestSyncEngineOptions> = {},
) {
  const server = createFakeServer();
  const connection = openNodeDatabase();
  const photos = createFakePhotoService();
  const api = { baseUrl: 'https://api.rowrose.test', adapter: server.adapter };
  const createEngine = () => createTestSyncEngine({ api, connection, photos, ...options });

  const engine = await createEngine();
  server.putRecords({ farm: [buildFarm()], unit: [buildUnit()], ...records });
  await engine.requestSync();
  server.requests.length = 0;

  return {
    server,
    connection,
    photos,
    engine,
    createEngine,
    listLocalRecords: <Entity extends EntityName>(entity: Entity) => listRecords(engine.database, entity),
    listPendingIds: () => listPendingRecordIds(engine.database),
    listLocalRejections: () => listRejections(engine.database),
  };
}
