import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/createFakeServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

afterEach(() => jest.useRealTimers());

async function renderSignedOutApp() {
  const app = await renderApp({ isSignedIn: false });
  for (const path of ['signup', 'resend-code', 'forgot-password']) {
    app.server.setRoute(`POST /auth/${path}`, () => ({ status: 202 }));
  }
  for (const path of ['verify', 'reset-password']) {
    app.server.setRoute(`POST /auth/${path}`, ({ body }) =>
      body.code === '123456'
        ? { data: { token: 'token-2', user: app.user } }
        : buildErrorResponse(400, 'That code is wrong or has expired.'),
    );
  }
  await fillField('Email', 'giulia@example.com');
  return app;
}

async function submitSignUp(password = 'vineyard-rose') {
  await pressButton('Create account');
  await fillField('Name', 'Giulia Ferrero');
  await fillField('Password', password);
  await pressButton('Send code');
}

test('a pasted code completes the sign-up', async () => {
  const { server } = await renderSignedOutApp();
  await submitSignUp();

  await fillField('Code', ' 123 456\n');

  expect(await screen.findByText('Your farms')).toBeOnTheScreen();
  expect(server.requests.slice(0, 2).map(({ body }) => body)).toEqual([
    { displayName: 'Giulia Ferrero', email: 'giulia@example.com', password: 'vineyard-rose' },
    { code: '123456', email: 'giulia@example.com', password: 'vineyard-rose' },
  ]);
});

test('a wrong code shows the error', async () => {
  await renderSignedOutApp();
  await submitSignUp();

  await fillField('Code', '000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('a short password is refused without a request', async () => {
  const { server } = await renderSignedOutApp();

  await submitSignUp('short');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test("the server's objection to the password is shown beside the field", async () => {
  const { server } = await renderSignedOutApp();
  server.setRoute('POST /auth/signup', () =>
    buildErrorResponse(400, 'Invalid.', { password: ['This password is too common.'] }),
  );

  await submitSignUp('password');

  expect(await screen.findByRole('alert')).toHaveTextContent('This password is too common.');
});

test('a new code can be requested after 30 seconds', async () => {
  jest.useFakeTimers();
  const { server } = await renderSignedOutApp();
  await submitSignUp();
  expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Send a new code');

  expect(server.getRequests('POST /auth/resend-code')).toMatchObject([
    { body: { email: 'giulia@example.com' } },
  ]);
  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
});

test('a mailed code resets the password and signs in', async () => {
  const { server } = await renderSignedOutApp();
  await pressButton('Forgot password?');
  await pressButton('Send code');

  await fillField('Code', '123456');
  await fillField('New password', 'another-rose');
  await pressButton('Save and sign in');

  expect(await screen.findByText('Your farms')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/reset-password')[0].body).toEqual({
    email: 'giulia@example.com',
    code: '123456',
    password: 'another-rose',
  });
});
