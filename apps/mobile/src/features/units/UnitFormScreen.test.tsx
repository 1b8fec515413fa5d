import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestDeviceOptions } from '../../../test/createTestDevice';
import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { buildUnit } from '../../../test/factories/unit';
import { buildUser } from '../../../test/factories/user';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openNewUnitForm(options: TestDeviceOptions = {}) {
  const app = await renderApp({ records: { farm: [buildFarm()] }, ...options });
  await pressButton(/Colle Alto/);
  await pressButton('Add unit');
  return app;
}

async function openEditUnitForm(options: TestDeviceOptions = {}) {
  const app = await renderApp({ records: { farm: [buildFarm()], unit: [buildUnit()] }, ...options });
  await app.navigate('UnitForm', { farmId: 'farm-1', unitId: 'unit-1' });
  return app;
}

async function fillRequiredFieldsExceptLocation() {
  await fillField('Name', 'Top ridge');
  await fillField('Area', '2,5');
  await pressButton(/^Growth stage/);
  await fireEvent.press(await screen.findByRole('radio', { name: '5 leaves unfolded (BBCH 15)' }));
}

const findUnitPin = () => screen.findByRole('button', { name: /^Pin of Top ridge/ });

it('acceptance 2: Save stays disabled until a pin is placed, then the unit appears on the map', async () => {
  const { server, syncNow } = await openNewUnitForm();
  await fillRequiredFieldsExceptLocation();

  await pressButton('Save unit');
  await syncNow();
  expect(screen.getByRole('button', { name: 'Save unit' })).toBeDisabled();
  expect(server.getRecords('unit')).toEqual([]);

  await fireEvent.press(screen.getByTestId('map-surface'));
  await pressButton('Save unit');
  expect(await findUnitPin()).toBeVisible();
});

it('acceptance 3: a hand-placed pin saves when location permission is denied', async () => {
  const { server, services, syncNow } = await openNewUnitForm();
  services.location.result = { status: 'denied' };
  await fillRequiredFieldsExceptLocation();

  await pressButton('Use my location');
  expect(await screen.findByText('Location access is off')).toBeVisible();

  await fireEvent.press(screen.getByTestId('map-surface'));
  await pressButton('Save unit');
  await findUnitPin();
  await syncNow();
  expect(server.getRecords('unit')).toMatchObject([
    { farmId: 'farm-1', name: 'Top ridge', lat: 44.65, lon: 7.95, areaHa: 2.5, bbchStage: 15 },
  ]);
});

it('takes the coordinates from the GPS', async () => {
  await openNewUnitForm();
  await pressButton('Use my location');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('44.6123');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('7.9876');
});

it('explains a missing GPS fix', async () => {
  const { services } = await openNewUnitForm();
  services.location.result = { status: 'unavailable' };
  await pressButton('Use my location');

  expect(await screen.findByText('Your position was not found')).toBeVisible();
});

it('places the pin once both typed coordinates are in range', async () => {
  await openNewUnitForm();
  await fillField('Latitude', '-34,9');
  await fillField('Longitude', '238.6');
  expect(screen.queryByTestId('map-picked-pin')).toBeNull();

  await fillField('Longitude', '138.6');
  expect(screen.getByTestId('map-picked-pin')).toBeVisible();
});

it('shows an error beside each missing field', async () => {
  await openNewUnitForm();
  await pressButton('Use my location');
  await pressButton('Save unit');

  expect(await screen.findByText('Enter a name')).toBeVisible();
  expect(screen.getByText('Enter more than 0, up to 1,000 ha')).toBeVisible();
  expect(screen.getByText('Choose the stage that the vines are at')).toBeVisible();
});

it('marks a unit saved offline as waiting to sync', async () => {
  await openNewUnitForm({ isOnline: false });
  await fillRequiredFieldsExceptLocation();
  await pressButton('Use my location');
  await pressButton('Save unit');

  expect(await screen.findByTestId('unit-card')).toHaveTextContent(/Top ridge.*Waiting to sync/);
});

it('changes nothing when a unit is opened and saved in US units', async () => {
  const { server } = await openEditUnitForm({ user: buildUser({ unitSystem: 'us' }) });
  expect(await screen.findByLabelText('Area')).toHaveDisplayValue('7.91');

  await pressButton('Save unit');
  await waitFor(() => expect(server.getRequests('POST /sync')).toHaveLength(1));
  expect(server.getRecords('unit')).toEqual([buildUnit({ updatedAt: expect.any(String) })]);
});

it('withholds the form from a technician', async () => {
  await openEditUnitForm({
    records: {
      farm: [buildFarm({ ownerId: 'user-2' })],
      membership: [buildMembership({ role: 'technician' })],
      unit: [buildUnit()],
    },
  });

  expect(await screen.findByText('For owners only')).toBeVisible();
});
