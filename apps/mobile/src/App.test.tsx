import { screen } from '@testing-library/react-native';

import { pressButton } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { openNodeDatabase } from '../test/services/openNodeDatabase';

describe('when the database fails to open once', () => {
  const databaseError = new Error('database is locked');

  function renderFailingApp() {
    const openDatabase = jest.fn().mockRejectedValueOnce(databaseError).mockResolvedValue(openNodeDatabase());
    return renderApp({ isSignedIn: false, services: { openDatabase } });
  }

  // React logs every error that a boundary catches.
  let consoleErrorSpy: jest.SpyInstance;
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  it('reports the error and shows the recovery screen', async () => {
    const { services } = await renderFailingApp();

    expect(await screen.findByText('Something went wrong')).toBeVisible();
    expect(services.crashReporter.reportedErrors).toEqual([databaseError]);
  });

  it('starts normally after Restart', async () => {
    await renderFailingApp();
    await pressButton('Restart RowRose');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
