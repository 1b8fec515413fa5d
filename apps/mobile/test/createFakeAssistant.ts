import type { AssistantAnswer } from '../src/api/assistantStream';
import type { ByteStreamReader, StreamingRequest, StreamingResponse } from '../src/services/HttpTransport';

type ReadResult = Awaited<ReturnType<ByteStreamReader['read']>>;

export function encodeEvent(name: string, data: object): Uint8Array {
  return new TextEncoder().encode(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
}

/** POST /assistant with a response body that the test writes piece by piece. */
export function createFakeAssistant() {
  const pendingResults: ReadResult[] = [];
  let resumeReader = () => {};

  function pushResult(result: ReadResult) {
    pendingResults.push(result);
    resumeReader();
  }

  async function readNextResult(signal: AbortSignal): Promise<ReadResult> {
    while (!signal.aborted) {
      const result = pendingResults.shift();
      if (result) return result;
      await new Promise<void>((resolve) => (resumeReader = resolve));
    }
    throw new Error('The operation was aborted.');
  }

  const assistant = {
    /** Null makes the request fail as it does without a network. */
    status: 200 as number | null,
    requests: [] as (StreamingRequest & { url: string })[],
    getQuestions: () => assistant.requests.map(({ body }) => JSON.parse(body) as Record<string, unknown>),
    sendBytes: (value: Uint8Array) => pushResult({ done: false, value }),
    sendText: (text: string) => assistant.sendBytes(encodeEvent('chunk', { text })),
    sendError: () => assistant.sendBytes(encodeEvent('error', { code: 'assistant_unavailable' })),
    sendDone: (answer: Partial<AssistantAnswer>) =>
      assistant.sendBytes(encodeEvent('done', { sourceArticleIds: [], isTruncated: false, ...answer })),
    closeStream: () => pushResult({ done: true }),

    async fetchStream(url: string, request: StreamingRequest): Promise<StreamingResponse> {
      assistant.requests.push({ url, ...request });
      if (assistant.status === null) throw new TypeError('Network request failed');
      request.signal.addEventListener('abort', () => resumeReader());
      const reader = { read: () => readNextResult(request.signal), cancel: async () => {} };
      return {
        ok: assistant.status === 200,
        status: assistant.status,
        body: { getReader: () => reader },
        text: async () => '',
      };
    },
  };
  return assistant;
}
