import { fireEvent, screen } from '@testing-library/react-native';

import type { Role } from '../src/api/types';
import type { TestDeviceOptions } from './createTestDevice';
import { buildFarm } from './factories/farm';
import { buildIngredientCatalogue } from './factories/ingredientCatalogue';
import { buildMembership } from './factories/membership';
import { buildUnit } from './factories/unit';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

type FieldLogOptions = TestDeviceOptions & { role?: Role };

/** Opens a route on a farm with the units North slope (3.2 ha) and River terrace (2 ha). */
export async function renderFieldLogApp(
  routeName: string,
  params: object,
  { role = 'owner', records, ...options }: FieldLogOptions = {},
) {
  const app = await renderApp({
    ...options,
    records: {
      farm: [buildFarm({ ownerId: role === 'owner' ? 'user-1' : 'user-2' })],
      membership: [buildMembership({ role })],
      unit: [buildUnit(), buildUnit({ id: 'unit-2', name: 'River terrace', areaHa: 2, bbchStage: 57 })],
      ingredientCatalogue: [buildIngredientCatalogue()],
      ...records,
    },
  });
  await screen.findByText('Your farms');
  await app.navigate(routeName, params);

  /** Saves the open form, syncs, and returns the server's records. */
  async function saveForm(entity: 'treatment' | 'scouting') {
    await pressButton(`Save ${entity}`);
    await screen.findByText(new RegExp(`^${entity} saved`, 'i'));
    await app.syncNow();
    return app.server.getRecords(entity);
  }

  return { ...app, saveForm };
}

export async function selectOption(name: string | RegExp, role: 'radio' | 'checkbox' = 'radio') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function pickDate(isoTime: string) {
  await pressButton(/^Date/);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), isoTime);
}
