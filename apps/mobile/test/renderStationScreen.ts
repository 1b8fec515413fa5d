import type { Role } from '../src/api/types';
import type { RootStackParamList } from '../src/navigation/routes';
import type { RecordSet } from './createFakeServer';
import { buildFarm } from './factories/farm';
import { buildMembership } from './factories/membership';
import { buildStation } from './factories/station';
import { buildUnit } from './factories/unit';
import { renderApp } from './renderApp';

/** Opens a route of the whole app on a farm with one unit and one station. */
export async function renderStationScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
  { role = 'owner', ...records }: RecordSet & { role?: Role } = {},
) {
  const app = await renderApp({
    records: {
      farm: [buildFarm({ ownerId: role === 'owner' ? 'user-1' : 'user-2' })],
      membership: [buildMembership({ role })],
      unit: [buildUnit({ name: 'North slope' })],
      station: [buildStation()],
      ...records,
    },
  });
  await app.navigate(name, params);
  return app;
}
