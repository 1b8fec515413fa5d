import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import axios from 'axios';

import { buildFarm } from '../../apps/mobile/test/factories/farm';
import { buildUnit } from '../../apps/mobile/test/factories/unit';
import { createAccount, type Account } from './createAccount';
import { API_URL } from './environment';

export const GROWER_FARM = 'Rose Hill';
export const GROWER_UNIT = 'Well field';
export const GROWER_POSITION = { lat: 44.7, lon: 8.03 };

/** Creates an account that owns one farm with one unit, so that a test's writes affect no other test. */
export async function createGrower(): Promise<Account> {
  const account = await createAccount();
  const now = new Date().toISOString();
  const timestamps = { createdAt: now, updatedAt: now };
  const farm = buildFarm({ ...timestamps, id: randomUUID(), name: GROWER_FARM, ownerId: account.user.id });
  const unit = buildUnit({
    ...timestamps,
    ...GROWER_POSITION,
    id: randomUUID(),
    farmId: farm.id,
    name: GROWER_UNIT,
    stageObservedAt: now,
  });
  const mutations = Object.entries({ farm, unit }).map(([entity, record]) => ({
    mutationId: randomUUID(),
    entity,
    operation: 'upsert',
    record,
  }));
  const headers = { Authorization: `Bearer ${account.token}` };
  const response = await axios.post(`${API_URL}/sync`, { mutations }, { headers });
  expect(response.data.results).toMatchObject([{ record: { id: farm.id } }, { record: { id: unit.id } }]);
  return account;
}
