import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { MembersSection } from './MembersSection';

const RUI = {
  id: 'membership-2',
  userId: 'user-2',
  displayName: 'Rui Costa',
  inviteEmail: 'rui@example.com',
};
const INVITEE = { id: 'membership-3', userId: null, displayName: null, inviteEmail: 'ana@example.com' };

async function renderOwnerFarmForm() {
  const membership = [
    buildMembership(),
    buildMembership({ ...RUI, role: 'agronomist' }),
    buildMembership({ ...INVITEE, role: 'technician', status: 'pending' }),
  ];
  const app = await renderApp({ records: { farm: [buildFarm()], membership } });
  await app.navigate('FarmForm', { farmId: 'farm-1' });
  return app;
}

test('an owner invites a member by email and role', async () => {
  const { server } = await renderOwnerFarmForm();
  await pressButton('Invite a member');

  await fillField('Email', 'Marco@Example.com');
  await fireEvent.press(screen.getByRole('radio', { name: 'Technician' }));
  await pressButton('Send invitation');

  expect(await screen.findByText('marco@example.com')).toBeOnTheScreen();
  expect(server.getRecords('membership')[3]).toMatchObject({
    farmId: 'farm-1',
    inviteEmail: 'marco@example.com',
    role: 'technician',
  });
});

test('an address that is already invited is refused', async () => {
  await renderOwnerFarmForm();
  await pressButton('Invite a member');

  await fillField('Email', 'ANA@example.com');
  await pressButton('Send invitation');

  expect(await screen.findByText('This person is already a member or invited')).toBeOnTheScreen();
});

test('an owner changes a role', async () => {
  const { server } = await renderOwnerFarmForm();
  await pressButton('Options for Rui Costa');
  await pressButton('Change role');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Technician' }));

  await waitFor(() => expect(server.getRecords('membership')[1].role).toBe('technician'));
});

test('an owner resends an invitation', async () => {
  const { server } = await renderOwnerFarmForm();
  server.setRoute('POST /memberships/membership-3/resend', () => ({ status: 204 }));
  await pressButton('Options for ana@example.com');

  await pressButton('Resend invitation');

  expect(await screen.findByText('Invitation sent again to ana@example.com.')).toBeOnTheScreen();
});

test('an owner removes a member after a confirmation', async () => {
  const { server } = await renderOwnerFarmForm();
  await pressButton('Options for Rui Costa');
  await pressButton('Remove from farm');

  await pressButton('Remove');

  await waitFor(() =>
    expect(server.getRecords('membership').map(({ id }) => id)).toEqual(['membership-1', 'membership-3']),
  );
  expect(screen.queryByText(/Rui Costa/)).toBeNull();
});

test('the only owner cannot leave', async () => {
  await renderOwnerFarmForm();

  expect(
    await screen.findByText('To leave this farm, make another member an owner first.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Leave farm' })).toBeNull();
});

describe('as a technician', () => {
  const records = {
    farm: [buildFarm({ ownerId: 'user-2' })],
    membership: [buildMembership({ role: 'technician' }), buildMembership(RUI)],
  };

  test('leaving is the only action', async () => {
    await renderWithProviders(<MembersSection farmId="farm-1" />, { records });

    expect(await screen.findByRole('button')).toHaveAccessibleName('Leave farm');
  });

  test('leaving deletes the membership and returns to the farm list', async () => {
    const { server, navigationActions } = await renderWithProviders(<MembersSection farmId="farm-1" />, {
      records,
    });
    await pressButton('Leave farm');

    await pressButton('Leave');

    await waitFor(() => expect(server.getRecords('membership')).toMatchObject([{ id: 'membership-2' }]));
    expect(navigationActions).toMatchObject([{ type: 'POP_TO', payload: { name: 'FarmList' } }]);
  });
});
