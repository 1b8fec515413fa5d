import { buildErrorResponse, createFakeServer, type FakeResponse } from '../../test/createFakeServer';
import { createApiClient, replaceApiToken } from './createApiClient';
import { getErrorMessage } from './getErrorMessage';

async function sendRequest(response: FakeResponse) {
  const server = createFakeServer();
  server.setRoute('GET /example', () => response);
  const onUnauthorized = jest.fn();
  const options = {
    baseUrl: 'https://api.rowrose.test',
    adapter: server.adapter,
    token: 'token-1',
    onUnauthorized,
  };
  const error = await createApiClient(options)
    .get('/example')
    .catch((reason) => reason);
  return { error, request: server.requests[0], onUnauthorized };
}

test('sends the bearer token with a timeout of 15 seconds', async () => {
  const { request } = await sendRequest({});

  expect(request).toMatchObject({ token: 'token-1', timeoutMs: 15_000 });
});

test('exposes the fields of an error body', async () => {
  const { error } = await sendRequest(buildErrorResponse(400, 'Too short.', { password: ['Too short.'] }));

  expect(error).toMatchObject({
    kind: 'http',
    status: 400,
    code: 'error',
    fieldErrors: { password: ['Too short.'] },
  });
});

test.each([
  [401, 1],
  [403, 0],
])('status %i calls onUnauthorized %i times', async (status, expectedCallCount) => {
  const { onUnauthorized } = await sendRequest(buildErrorResponse(status, 'Refused.'));

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

test('a late 401 for a replaced token does not call onUnauthorized', async () => {
  const { adapter, setRoute } = createFakeServer();
  const onUnauthorized = jest.fn();
  const apiClient = createApiClient({
    baseUrl: 'https://api.rowrose.test',
    adapter,
    token: 'token-1',
    onUnauthorized,
  });
  setRoute('GET /example', () => {
    replaceApiToken(apiClient, 'token-2');
    return buildErrorResponse(401, 'Invalid token.');
  });

  await expect(apiClient.get('/example')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each<[FakeResponse, string]>([
  ['timeout', 'The server took too long to answer.'],
  ['network', 'Could not reach the server. Check your connection.'],
  [{ status: 502, data: '<html>Bad Gateway</html>' }, 'The server has a problem. Try again in a moment.'],
  [buildErrorResponse(403, 'Only an owner can do this.'), 'Only an owner can do this.'],
])('words the response %j for the user', async (response, expectedMessage) => {
  const { error } = await sendRequest(response);

  expect(getErrorMessage(error)).toBe(expectedMessage);
});
