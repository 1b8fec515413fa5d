import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { z } from 'zod';

import type { ByteStreamReader, HttpTransport } from '../services/HttpTransport';
import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './createApiClient';
import type { Schemas } from './types';

/** Longer than the server's own 60 s wait for a model that has to be loaded first. */
const FIRST_TEXT_TIMEOUT_MS = 70_000;

const SERVICE_UNAVAILABLE_STATUS = 503;

const chunkSchema = z.object({ text: z.string() });
const answerSchema = z.object({
  text: z.string(),
  sourceArticleIds: z.array(z.string()),
  isTruncated: z.boolean(),
});

export type AssistantAnswer = Pick<Schemas['ChatMessage'], 'text' | 'sourceArticleIds' | 'isTruncated'>;

export interface AssistantStreamOptions {
  transport: Pick<HttpTransport, 'fetchStream'>;
  credentials: { baseUrl: string; headers: Record<string, string> };
  question: Schemas['QuestionRequest'];
  signal: AbortSignal;
  /** Receives the whole text so far, at most once per network read. */
  onText: (text: string) => void;
}

/** Resolves only on the `done` event. Any other ending rejects with an `ApiError` that holds no chat text. */
export async function streamAssistantAnswer({
  transport,
  credentials,
  question,
  signal,
  onText,
}: AssistantStreamOptions): Promise<AssistantAnswer> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);

  function handleProgress(text: string): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, text ? REQUEST_TIMEOUT_MS : FIRST_TEXT_TIMEOUT_MS);
    if (text) onText(text);
  }

  try {
    const response = await transport.fetchStream(`${credentials.baseUrl}/assistant`, {
      method: 'POST',
      headers: { ...credentials.headers, Accept: 'text/event-stream', 'Content-Type': 'application/json' },
      body: JSON.stringify(question),
      signal: controller.signal,
    });
    if (!response.ok || !response.body) throw new ApiError('http', { status: response.status, data: null });
    handleProgress('');
    return await readAnswer(response.body.getReader(), handleProgress);
  } catch (error) {
    if (signal.aborted) throw new ApiError('cancelled');
    if (controller.signal.aborted) throw new ApiError('timeout');
    throw error instanceof ApiError ? error : new ApiError('network');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
    abortRequest();
  }
}

async function readAnswer(
  reader: ByteStreamReader,
  onProgress: (text: string) => void,
): Promise<AssistantAnswer> {
  const decoder = new TextDecoder();
  const events: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });
  let text = '';

  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    // A read can end inside a multi-byte character; `stream` keeps those bytes for the next one.
    parser.feed(decoder.decode(result.value, { stream: true }));
    for (const { event, data } of events.splice(0)) {
      if (event === 'done') return answerSchema.parse(JSON.parse(data));
      if (event === 'error') throw new ApiError('http', { status: SERVICE_UNAVAILABLE_STATUS, data: null });
      if (event === 'chunk') text += chunkSchema.parse(JSON.parse(data)).text;
    }
    onProgress(text);
  }
  throw new ApiError('network');
}
