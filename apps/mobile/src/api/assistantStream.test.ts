import { createFakeAssistant, encodeEvent } from '../../test/createFakeAssistant';
import { type AssistantStreamOptions, streamAssistantAnswer } from './assistantStream';

function startStream(overrides: Partial<AssistantStreamOptions> = {}, status: number | null = 200) {
  const assistant = createFakeAssistant();
  assistant.status = status;
  const controller = new AbortController();
  const texts: string[] = [];
  const outcome = streamAssistantAnswer({
    transport: assistant,
    credentials: { baseUrl: 'https://api.test', headers: { Authorization: 'Bearer token-1' } },
    question: { text: 'Should I spray?', unitId: 'unit-1' },
    signal: controller.signal,
    onText: (text) => texts.push(text),
    ...overrides,
  }).catch((error: unknown) => error);
  return { assistant, controller, texts, outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('posts the question with the bearer token', () => {
  expect(startStream().assistant.requests).toMatchObject([
    {
      url: 'https://api.test/assistant',
      headers: { Authorization: 'Bearer token-1' },
      body: '{"text":"Should I spray?","unitId":"unit-1"}',
    },
  ]);
});

it('reports the growing text and resolves on the done event', async () => {
  const { assistant, texts, outcome } = startStream();

  assistant.sendBytes(new TextEncoder().encode(': keep-alive\n\n'));
  assistant.sendText('Not ');
  assistant.sendText('today');
  assistant.sendDone({ text: 'Not today', sourceArticleIds: ['spray-timing'] });

  expect(await outcome).toEqual({
    text: 'Not today',
    sourceArticleIds: ['spray-timing'],
    isTruncated: false,
  });
  expect(texts).toEqual(['Not ', 'Not today']);
});

it('keeps a degree sign that is split across reads', async () => {
  const { assistant, texts, outcome } = startStream();

  encodeEvent('chunk', { text: '18 °C' }).forEach((byte) => assistant.sendBytes(Uint8Array.of(byte)));
  assistant.closeStream();
  await outcome;

  expect(texts).toEqual(['18 °C']);
});

it('rejects on an error event in mid-stream', async () => {
  const { assistant, outcome } = startStream();

  assistant.sendText('Not ');
  assistant.sendError();

  expect(await outcome).toMatchObject({ kind: 'http', status: 503 });
});

it('rejects when the stream ends without a done event', async () => {
  const { assistant, outcome } = startStream();

  assistant.sendText('Not ');
  assistant.closeStream();

  expect(await outcome).toMatchObject({ kind: 'network' });
});

it('keeps the text of a malformed event out of the error', async () => {
  const { assistant, outcome } = startStream();

  assistant.sendBytes(new TextEncoder().encode('event: chunk\ndata: private text\n\n'));

  expect(await outcome).toMatchObject({ message: 'Request failed: kind=network, status=none' });
});

it.each([
  [429, 'http'],
  [null, 'network'],
])('rejects status %s as a %s error', async (status, kind) => {
  expect(await startStream({}, status).outcome).toMatchObject({ kind, status });
});

it('times out after 15 s without response headers', async () => {
  const { outcome } = startStream({
    transport: {
      fetchStream: (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    },
  });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

it.each([
  ['before the first text', '', 70_000],
  ['in mid-answer', 'Not ', 15_000],
])('times out when the stream stalls %s', async (_phase, text, timeoutMs) => {
  const { assistant, outcome } = startStream();
  assistant.sendText(text);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(assistant.requests[0]?.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

it('aborts the request when the caller cancels', async () => {
  const { assistant, controller, outcome } = startStream();

  controller.abort();

  expect(await outcome).toMatchObject({ kind: 'cancelled' });
  expect(assistant.requests[0]?.signal.aborted).toBe(true);
});
