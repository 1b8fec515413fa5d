import { screen, waitFor } from '@testing-library/react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildInvitation } from '../../../test/factories/invitation';
import { buildMembership } from '../../../test/factories/membership';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const records = { invitation: [buildInvitation()] };
const INVITATION_TEXT = 'Rui Costa invited you to join as agronomist.';

test('accepting replaces the invitation with the farm', async () => {
  const { server } = await renderApp({ records });
  server.setRoute('POST /invitations/invitation-1/accept', () => {
    server.deleteRecord('invitation', 'invitation-1');
    server.putRecords({
      farm: [buildFarm({ name: 'Quinta do Vale', ownerId: 'user-2' })],
      membership: [buildMembership({ role: 'agronomist' })],
    });
    return { status: 204 };
  });

  await pressButton(/^Accept/);

  expect(await screen.findByText(/^Agronomist · Piedmont/)).toBeOnTheScreen();
  expect(screen.queryByText(INVITATION_TEXT)).toBeNull();
});

test('declining asks first and removes the invitation', async () => {
  const { server } = await renderApp({ records });
  server.setRoute('POST /invitations/invitation-1/decline', () => {
    server.deleteRecord('invitation', 'invitation-1');
    return { status: 204 };
  });
  await pressButton(/^Decline/);

  await pressButton('Decline', 'dialog');

  await waitFor(() => expect(screen.queryByText(INVITATION_TEXT)).toBeNull());
});

test('accepting a withdrawn invitation says so and removes it', async () => {
  const { server } = await renderApp({ records });
  server.deleteRecord('invitation', 'invitation-1');

  await pressButton(/^Accept/);

  expect(await screen.findByText('This invitation is no longer open.')).toBeOnTheScreen();
  expect(screen.queryByText(INVITATION_TEXT)).toBeNull();
});

test('a timeout keeps the invitation and shows the cause', async () => {
  const { server } = await renderApp({ records });
  server.setRoute('POST /invitations/invitation-1/accept', () => 'timeout');

  await pressButton(/^Accept/);

  expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
  expect(screen.getByText(INVITATION_TEXT)).toBeOnTheScreen();
});

test('an invitation cannot be answered offline', async () => {
  await renderApp({ records, isOnline: false });

  expect(await screen.findByRole('button', { name: /^Accept/ })).toBeDisabled();
});
