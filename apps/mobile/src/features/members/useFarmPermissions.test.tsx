import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useFarmPermissions } from './useFarmPermissions';

function PermissionList() {
  const permissions = useFarmPermissions('farm-1');
  const names = [
    permissions.canManageFarm && 'farm',
    permissions.canManageDataSources && 'stations',
    permissions.canEditTreatment({ authorId: 'user-1' }) && 'ownTreatment',
    permissions.canEditTreatment({ authorId: null }) && 'anyTreatment',
    permissions.canEditScouting({ authorId: 'user-2' }) && 'anyScouting',
  ];
  return <Text>{`${permissions.role}: ${names.filter(Boolean).join(' ')}`}</Text>;
}

test.each([
  ['owner', 'owner: farm stations ownTreatment anyTreatment anyScouting'],
  ['agronomist', 'agronomist: ownTreatment anyScouting'],
  ['technician', 'technician: stations ownTreatment anyTreatment'],
] as const)('the %s membership decides the permissions', async (role, expectedText) => {
  await renderWithProviders(<PermissionList />, {
    records: { farm: [buildFarm()], membership: [buildMembership({ role })] },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the creator of an unsynced farm is its owner', async () => {
  const { saveRecords } = await renderWithProviders(<PermissionList />, { isOnline: false });
  expect(screen.getByText('null:')).toBeOnTheScreen();

  await saveRecords('farm', [buildFarm()]);

  expect(screen.getByText('owner: farm stations ownTreatment anyTreatment anyScouting')).toBeOnTheScreen();
});
