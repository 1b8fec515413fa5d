import { act } from '@testing-library/react-native';
import { AppState, View } from 'react-native';

import { buildFarm } from '../../test/factories/farm';
import { renderWithProviders } from '../../test/renderWithProviders';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderTriggers(isOnline = true) {
  const device = await renderWithProviders(<View />, { isOnline });
  return { ...device, countPulls: () => device.server.getRequests('GET /sync').length };
}

test('syncs on start and then every minute', async () => {
  const { countPulls } = await renderTriggers();
  expect(countPulls()).toBe(1);

  await act(() => jest.advanceTimersByTimeAsync(120_000));

  expect(countPulls()).toBe(3);
});

test('syncs on reconnection', async () => {
  const { countPulls, setOnline } = await renderTriggers(false);

  await setOnline(true);

  expect(countPulls()).toBe(1);
});

test('syncs when a push arrives', async () => {
  const { countPulls, services } = await renderTriggers();

  await act(async () => services.notifications.receiveNotification({}));

  expect(countPulls()).toBe(2);
});

test('syncs when the app enters the foreground', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { countPulls } = await renderTriggers();

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(countPulls()).toBe(2);
});

test('pulls again soon after a write, for the recomputed risk', async () => {
  const { countPulls, saveRecords, syncNow } = await renderTriggers();
  await saveRecords('farm', [buildFarm()]);
  await syncNow();

  await act(() => jest.advanceTimersByTimeAsync(3_000));

  expect(countPulls()).toBe(3);
});
