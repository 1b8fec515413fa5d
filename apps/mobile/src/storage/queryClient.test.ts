import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient, refreshDatabaseQueries } from './queryClient';

const queryClient = createQueryClient({ reportError: jest.fn() });
const unitQuery = { queryKey: ['unit'], meta: { topics: ['unit'] }, gcTime: Infinity } as const;

afterEach(() => queryClient.clear());

test.each([
  ['unit', undefined],
  ['all', undefined],
  ['alert', 'cached'],
] as const)('a change to %s leaves an unobserved unit query with %s', async (topic, expectedData) => {
  await queryClient.fetchQuery({ ...unitQuery, queryFn: async () => 'cached' });

  await refreshDatabaseQueries(queryClient, [topic]);

  expect(queryClient.getQueryData(['unit'])).toBe(expectedData);
});

test('a change during the first read of a query reads it again', async () => {
  const firstRead = Promise.withResolvers<string>();
  const queryFn = jest.fn().mockReturnValueOnce(firstRead.promise).mockResolvedValue('after the change');
  new QueryObserver(queryClient, { ...unitQuery, queryFn }).subscribe(jest.fn());

  const refresh = refreshDatabaseQueries(queryClient, ['unit']);
  firstRead.resolve('before the change');
  await refresh;

  expect(queryClient.getQueryData(['unit'])).toBe('after the change');
});
