import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RecordSet } from '../../../test/createFakeServer';
import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { buildUnit } from '../../../test/factories/unit';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openNewFarmForm() {
  const app = await renderApp();
  await pressButton('Create farm');
  return app;
}

async function openFarmDetails(records: RecordSet = { farm: [buildFarm()] }) {
  const app = await renderApp({ records });
  await pressButton(/Colle Alto/);
  await pressButton('Farm menu');
  await pressButton(/and members$/);
  return app;
}

const toggleDisease = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));

it('saves a new farm and opens its home', async () => {
  const { server, syncNow } = await openNewFarmForm();
  await fillField('Farm name', ' Clos Rose ');
  await toggleDisease('Botrytis');
  await pressButton('Save farm');

  expect(await screen.findByText('Map your first unit')).toBeVisible();
  await syncNow();
  expect(server.getRecords('farm')).toMatchObject([
    { name: 'Clos Rose', region: '', monitoredDiseases: ['downy_mildew', 'powdery_mildew', 'botrytis'] },
  ]);
});

it('requires a name and a disease', async () => {
  await openNewFarmForm();
  await toggleDisease('Downy mildew');
  await toggleDisease('Powdery mildew');
  await pressButton('Save farm');

  expect(await screen.findByText('Enter a name')).toBeVisible();
  expect(screen.getByText('Choose at least one disease')).toBeVisible();
});

it('closes without a prompt when nothing was typed', async () => {
  const { getCurrentRoute } = await openNewFarmForm();
  await pressButton('Close');

  expect(getCurrentRoute()?.name).toBe('FarmList');
});

it.each([
  ['Keep editing', 'FarmForm'],
  ['Discard', 'FarmList'],
])('after closing with changes, %s leads to %s', async (answer, expectedRouteName) => {
  const { getCurrentRoute } = await openNewFarmForm();
  await fillField('Farm name', 'Clos Rose');
  await pressButton('Close');
  await pressButton(answer, 'dialog');

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});

it('shows an edited name on the farm home', async () => {
  await openFarmDetails();
  await fillField('Farm name', 'Colle Basso');
  await pressButton('Save farm');

  expect(await screen.findByRole('heading', { name: 'Colle Basso' })).toBeVisible();
});

it('deletes an edited farm after showing its unit count, without a discard prompt', async () => {
  await openFarmDetails({ farm: [buildFarm()], unit: [buildUnit(), buildUnit({ id: 'unit-2' })] });
  await fillField('Region', 'Langhe');
  await pressButton('Delete farm');
  await waitFor(() => expect(screen.getByTestId('dialog')).toHaveTextContent(/Units2/));
  await pressButton('Delete farm', 'dialog');

  expect(await screen.findByText('Create your first farm')).toBeVisible();
});

it('is read-only for an agronomist', async () => {
  await openFarmDetails({
    farm: [buildFarm({ ownerId: 'user-2' })],
    membership: [buildMembership({ role: 'agronomist' })],
  });

  expect(await screen.findByText('Only an owner can change the farm and its members.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Save farm|Delete farm/ })).toBeNull();
});
