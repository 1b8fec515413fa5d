import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, type RouteHandler } from '../../../test/createFakeServer';
import { buildAlert } from '../../../test/factories/alert';
import { buildAssessedUnits } from '../../../test/factories/assessedUnits';
import { buildFarm } from '../../../test/factories/farm';
import { buildInvitation } from '../../../test/factories/invitation';
import { buildMembership } from '../../../test/factories/membership';
import { buildUnit } from '../../../test/factories/unit';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

it('acceptance 1: a new account sees the empty state and the create button', async () => {
  await renderApp();

  expect(await screen.findByText('Create your first farm')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create farm' })).toBeVisible();
});

it('shows the role, the highest level and the advice of a farm', async () => {
  await renderApp({
    records: {
      farm: [buildFarm({ ownerId: 'user-2' })],
      membership: [buildMembership({ role: 'agronomist' })],
      ...buildAssessedUnits(),
    },
  });

  await waitFor(() =>
    expect(screen.getByTestId('farm-card')).toHaveTextContent(
      /Colle AltoHighAgronomist · Piedmont · 2 units1 unit needs spraying/,
    ),
  );
});

it('lists stored farms by name without a network', async () => {
  await renderApp({
    isOnline: false,
    records: { farm: [buildFarm(), buildFarm({ id: 'farm-2', name: 'Abbey' })] },
  });

  const [firstCard, secondCard] = await screen.findAllByTestId('farm-card');
  expect(firstCard).toHaveTextContent(/Abbey/);
  expect(secondCard).toHaveTextContent(/Colle Alto/);
  expect(screen.getByText('Offline')).toBeVisible();
});

it('shows an invitation to a user without farms', async () => {
  await renderApp({ records: { invitation: [buildInvitation()] } });

  expect(await screen.findByRole('button', { name: /^Accept/ })).toBeVisible();
});

it('opens the alerts from a button that counts the open ones', async () => {
  const { getCurrentRoute } = await renderApp({
    records: {
      farm: [buildFarm()],
      unit: [buildUnit()],
      alert: [buildAlert(), buildAlert({ id: 'alert-2', status: 'acknowledged' })],
    },
  });
  await pressButton('Alerts, 1 open');

  expect(getCurrentRoute()?.name).toBe('Alerts');
});

describe('before the first sync has completed', () => {
  async function signInWithPullHandler(handlePull: RouteHandler) {
    const { server, user } = await renderApp({ isSignedIn: false, records: { farm: [buildFarm()] } });
    server.setRoute('POST /auth/login', () => ({ data: { token: 'token-1', user } }));
    server.setRoute('GET /sync', handlePull);
    await fillField('Email', user.email);
    await fillField('Password', 'correct horse');
    await pressButton('Sign in');
    return server;
  }

  it('shows a skeleton instead of the empty state', async () => {
    await signInWithPullHandler(() => new Promise(() => {}));

    expect(await screen.findByLabelText('Loading')).toBeVisible();
    expect(screen.queryByText('Create your first farm')).toBeNull();
  });

  it('offers a retry after a failure', async () => {
    const server = await signInWithPullHandler(() => buildErrorResponse(503, 'Unavailable'));
    expect(await screen.findByText('Your farms did not load')).toBeVisible();

    server.setRoute('GET /sync', server.handlePull);
    await pressButton('Try again');
    expect(await screen.findByText('Colle Alto')).toBeVisible();
  });
});
