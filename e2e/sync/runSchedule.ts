import { randomUUID } from 'node:crypto';

import { buildScouting } from '../../apps/mobile/test/factories/scouting';
import { buildTreatment } from '../../apps/mobile/test/factories/treatment';
import { buildUnit } from '../../apps/mobile/test/factories/unit';
import type { SyncClient } from './createSyncClient';
import { addMember } from './farmSetup';
import { type EditedEntity, LABEL_FIELDS, type Step } from './generateSchedule';

/** The role of the client at each index. */
const ROLES = ['owner', 'technician', 'agronomist'] as const;

function pickRecord<Item>(records: Item[], recordIndex: number): Item | undefined {
  return records[recordIndex % records.length];
}

/** Runs `steps` on a farm that the first client owns, and returns the label of every saved edit. */
export async function runSchedule(clients: SyncClient[], farmId: string, steps: Step[]): Promise<string[]> {
  const [owner] = clients;
  const labels: string[] = [];

  async function saveEdit(client: SyncClient, entity: EditedEntity, record: any) {
    const label = `edit ${labels.length}`;
    labels.push(label);
    await client.engine.saveRecords(entity, [{ ...record, [LABEL_FIELDS[entity]]: label }]);
  }

  async function createRecord(client: SyncClient, entity: EditedEntity, unitIndex: number) {
    // Ids sort in order of creation, so a seed selects the same records on every run.
    const id = String(labels.length).padStart(8, '0') + randomUUID().slice(8);
    if (entity === 'unit') return saveEdit(client, entity, buildUnit({ id, farmId }));
    const unit = pickRecord(await client.listRecords('unit'), unitIndex);
    if (!unit) return;
    const buildEntry = entity === 'treatment' ? buildTreatment : buildScouting;
    await saveEdit(client, entity, buildEntry({ id, farmId, unitId: unit.id }));
  }

  async function removeAndInviteMember(clientIndex: number, syncsWhileRemoved: boolean) {
    const member = clients[clientIndex];
    await owner.syncNow();
    const memberships = await owner.listRecords('membership');
    const membership = memberships.find(({ userId }) => userId === member.user.id)!;
    await owner.engine.deleteRecord('membership', membership.id);
    await owner.syncNow();
    if (syncsWhileRemoved) await member.syncNow();
    await addMember(owner, member, farmId, ROLES[clientIndex]);
  }

  async function runStep({ action, clientIndex, entity, recordIndex, fault }: Step) {
    const client = clients[clientIndex];
    const record = pickRecord(await client.listRecords(entity), recordIndex);
    switch (action) {
      case 'create':
        return createRecord(client, entity, recordIndex);
      case 'edit':
        return record && saveEdit(client, entity, record);
      case 'editDuringSync':
        return record && client.syncWithWrite(() => saveEdit(client, entity, record));
      case 'delete':
        return record && client.engine.deleteRecord(entity, record.id);
      case 'sync':
        return client.syncNow();
      case 'syncWithFault':
        return client.syncWithFault(fault);
      case 'syncAllConcurrently':
        return Promise.all(clients.map((eachClient) => eachClient.syncNow()));
      case 'removeAndInviteMember':
        return client !== owner && removeAndInviteMember(clientIndex, recordIndex % 2 === 0);
    }
  }

  for (const entity of ['unit', 'unit', 'treatment', 'scouting'] as const) {
    await createRecord(owner, entity, labels.length);
  }
  await addMember(owner, clients[1], farmId, ROLES[1]);
  await addMember(owner, clients[2], farmId, ROLES[2]);
  await Promise.all(clients.map((client) => client.syncNow()));

  for (const step of steps) await runStep(step);
  return labels;
}
