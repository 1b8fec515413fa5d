import { randomUUID } from 'node:crypto';

import type { Role } from '../../apps/mobile/src/api/types';
import { buildFarm } from '../../apps/mobile/test/factories/farm';
import { buildMembership } from '../../apps/mobile/test/factories/membership';
import type { SyncClient } from './createSyncClient';

/** Saves a farm on `owner`'s device and returns its id. */
export async function createFarm(owner: SyncClient): Promise<string> {
  const farm = buildFarm({ id: randomUUID(), ownerId: owner.user.id });
  await owner.engine.saveRecords('farm', [farm]);
  return farm.id;
}

/** Invites `member` and accepts the invitation. `member` does not sync. */
export async function addMember(owner: SyncClient, member: SyncClient, farmId: string, role: Role) {
  const membership = buildMembership({
    id: randomUUID(),
    farmId,
    userId: null,
    inviteEmail: member.user.email,
    role,
    status: 'pending',
  });
  await owner.engine.saveRecords('membership', [membership]);
  await owner.syncNow();
  await member.engine.apiClient.post(`/invitations/${membership.id}/accept`);
}
