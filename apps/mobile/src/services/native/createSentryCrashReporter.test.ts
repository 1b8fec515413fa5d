import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './createSentryCrashReporter';

const mockEnvelopes = [];

// The real SDK builds the events; only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => {
      mockEnvelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  return { ...sdk, init: (options) => sdk.init({ ...options, enableNative: false, transport }) };
});

const USER_CONTENT = ['Is North slope', 'at risk?'].join(' ');

async function captureOutgoingEvent(error) {
  const crashReporter = createSentryCrashReporter('https://key@sentry.rowrose.test/1');
  Sentry.addBreadcrumb({ category: 'console', message: USER_CONTENT });
  Sentry.setUser({ username: USER_CONTENT });
  Sentry.setExtra('form', { notes: USER_CONTENT });
  Sentry.setContext('device', { name: USER_CONTENT, model: 'Pixel 9' });

  crashReporter.reportError(error);
  await Sentry.flush();

  const items = mockEnvelopes.flatMap(([, envelopeItems]) => envelopeItems);
  return items.find(([header]) => header.type === 'event')[1];
}

beforeEach(() => {
  mockEnvelopes.length = 0;
  // In development mode the SDK would ask Metro to symbolicate the stack trace.
  jest.replaceProperty(globalThis, '__DEV__', false);
});

afterEach(async () => {
  await Sentry.close();
  jest.restoreAllMocks();
});

it('sends the error type, stack trace and device model', async () => {
  const event = await captureOutgoingEvent(new TypeError(USER_CONTENT));

  expect(event.exception.values[0].type).toBe('TypeError');
  expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
  expect(event.contexts.device).toEqual({ model: 'Pixel 9' });
});

it.each([
  ['an error with a cause', new Error(USER_CONTENT, { cause: new Error(USER_CONTENT) })],
  ['a thrown string', USER_CONTENT],
  ['a thrown object', { text: USER_CONTENT }],
])('sends no user content for %s', async (_description, error) => {
  await captureOutgoingEvent(error);

  expect(JSON.stringify(mockEnvelopes)).not.toContain(USER_CONTENT);
});
