import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/createFakeServer';
import { buildFarm } from '../../../test/factories/farm';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function renderSignIn(isOnline = true) {
  const app = await renderApp({ isSignedIn: false, isOnline, records: { farm: [buildFarm()] } });
  const acceptSignIn = () =>
    app.server.setRoute('POST /auth/login', () => ({ data: { token: 'token-2', user: app.user } }));
  acceptSignIn();
  await fillField('Email', ' Giulia@Example.com ');
  await fillField('Password', ' vineyard rose ');
  return { ...app, acceptSignIn };
}

test('signing in stores the token and shows the farms', async () => {
  const { server, services } = await renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Colle Alto')).toBeOnTheScreen();
  expect(services.secureStore.items.get('sessionToken')).toBe('token-2');
  expect(server.getRequests('GET /sync')[0].token).toBe('token-2');
});

test('normalises the email and sends the password as typed', async () => {
  const { server } = await renderSignIn();

  await pressButton('Sign in');

  expect(server.getRequests('POST /auth/login')[0].body).toEqual({
    email: 'giulia@example.com',
    password: ' vineyard rose ',
  });
});

test('wrong credentials show the error without a retry', async () => {
  const { server } = await renderSignIn();
  server.setRoute('POST /auth/login', () => buildErrorResponse(401, 'The email or password is not right.'));

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent('The email or password is not right.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test.each(['', 'giulia', 'giulia@example'])('the email %j is refused without a request', async (email) => {
  const { server } = await renderSignIn();
  await fillField('Email', email);

  await pressButton('Sign in');

  expect(await screen.findByText('Enter an email address, such as name@example.com')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a timeout offers a retry', async () => {
  const { server, acceptSignIn } = await renderSignIn();
  server.setRoute('POST /auth/login', () => 'timeout');
  await pressButton('Sign in');
  expect(await screen.findByText('The server took too long to answer.')).toBeOnTheScreen();
  acceptSignIn();

  await pressButton('Retry');

  expect(await screen.findByText('Colle Alto')).toBeOnTheScreen();
});

test('the offline banner blocks the button and the return key', async () => {
  const { server } = await renderSignIn(false);
  server.isReachable = true;

  await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(server.requests).toEqual([]);
});

test('reconnecting unblocks sign-in', async () => {
  const { setOnline } = await renderSignIn(false);

  await setOnline(true);

  expect(screen.queryByText('You are offline')).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});
