import { act, renderHook } from '@testing-library/react-native';

import { useNow } from './useNow';

afterEach(() => jest.useRealTimers());

it('advances every minute', async () => {
  jest.useFakeTimers({ now: new Date('2027-06-09T09:00:00Z') });
  const { result } = await renderHook(useNow);

  await act(async () => jest.advanceTimersByTime(60_000));

  expect(result.current.toISOString()).toBe('2027-06-09T09:01:00.000Z');
});
