import type { AxiosAdapter } from 'axios';

export interface StreamingRequest {
  method: 'POST';
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

export interface ByteStreamReader {
  read(): Promise<{ done: boolean; value?: Uint8Array }>;
  cancel(): Promise<void>;
}

export interface StreamingResponse {
  ok: boolean;
  status: number;
  body: { getReader(): ByteStreamReader } | null;
  text(): Promise<string>;
}

export interface HttpTransport {
  adapter: AxiosAdapter;
  /** A `fetch` whose response body can be read incrementally, which axios cannot do on a phone. */
  fetchStream(url: string, request: StreamingRequest): Promise<StreamingResponse>;
}
