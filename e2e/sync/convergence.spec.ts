import { expect, test } from '@playwright/test';

import { listPendingRecordIds } from '../../apps/mobile/src/sync/outbox';
import { listRejections } from '../../apps/mobile/src/sync/rejections';
import { type Account, createAccount } from '../support/createAccount';
import { computeExpectedLabels, getLabel } from './computeExpectedLabels';
import { createSyncClient, type SyncClient } from './createSyncClient';
import { createFarm } from './farmSetup';
import { generateSchedule, LABEL_FIELDS } from './generateSchedule';
import { runSchedule } from './runSchedule';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 5);
const COMPARED_ENTITIES = ['farm', 'membership', 'unit', 'treatment', 'scouting'] as const;

async function readState(client: SyncClient) {
  const state = [];
  for (const entity of COMPARED_ENTITIES) {
    for (const record of await client.listRecords(entity)) state.push({ entity, record });
  }
  return state;
}

async function expectRejectionsToBeStored(client: SyncClient) {
  const latestDeliveries = new Map(
    client.deliveries.map((delivery) => [delivery.mutation.mutationId, delivery]),
  );
  const rejectedIds = [...latestDeliveries.values()]
    .filter(({ status }) => status !== 200)
    .map(({ mutation }) => mutation.record.id);
  const rejections = await listRejections(client.engine.database);
  expect(new Set(rejections.map(({ id }) => id))).toEqual(new Set(rejectedIds));
}

test.describe.configure({ mode: 'parallel' });

// Each schedule ends by deleting its farm, so the schedules of one worker share their accounts.
let accounts: Account[];
test.beforeAll(async () => {
  accounts = await Promise.all([createAccount(), createAccount(), createAccount()]);
});

for (let seed = 1; seed <= SCHEDULE_COUNT; seed += 1) {
  test(`three clients converge without loss or duplication on schedule ${seed}`, async ({ baseURL }) => {
    const baseUrl = baseURL!;
    const { clockSkewsMs, steps } = await generateSchedule(seed);
    const clients = await Promise.all(
      accounts.map((account, index) =>
        createSyncClient({ baseUrl, account, clockSkewMs: clockSkewsMs[index] }),
      ),
    );
    const farmId = await createFarm(clients[0]);

    const savedLabels = await runSchedule(clients, farmId, steps);
    // The first round empties every outbox and the second distributes the results.
    for (const client of [...clients, ...clients]) await client.syncNow();

    const newDevice = await createSyncClient({ baseUrl, account: accounts[0] });
    await newDevice.syncNow();
    const serverState = await readState(newDevice);
    for (const client of clients) {
      expect(await readState(client)).toEqual(serverState);
      expect(await listPendingRecordIds(client.engine.database)).toEqual([]);
      await expectRejectionsToBeStored(client);
    }

    const deliveries = clients.flatMap((client) => client.deliveries);
    const deliveredLabels = deliveries.map(({ mutation }) => getLabel(mutation.entity, mutation.record));
    expect(deliveredLabels).toEqual(expect.arrayContaining(savedLabels));

    const expectedLabels = computeExpectedLabels(deliveries);
    const editedState = serverState.filter(({ entity }) => entity in LABEL_FIELDS);
    expect(editedState.map(({ record }) => record.id).sort()).toEqual([...expectedLabels.keys()].sort());
    for (const { entity, record } of editedState) {
      expect(expectedLabels.get(record.id)).toContain(getLabel(entity, record));
    }

    await clients[0].engine.deleteRecord('farm', farmId);
    for (const client of clients) {
      await client.syncNow();
      expect(await readState(client)).toEqual([]);
    }
  });
}
