import { type AxiosAdapter, AxiosError } from 'axios';

import type { EntityName, EntityRecords } from '../src/api/types';
import type { Mutation } from '../src/sync/outbox';

export type RecordSet = { [Entity in EntityName]?: EntityRecords[Entity][] };

export interface FakeRequest {
  /** Method and path: "POST /stations". */
  route: string;
  body: any;
  params: Record<string, string | undefined>;
  token: string | undefined;
  timeoutMs: number | undefined;
}

/** "timeout" and "network" fail the request without a response. */
export type FakeResponse = { status?: number; data?: unknown } | 'timeout' | 'network';
export type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

interface FeedEntry {
  version: number;
  entity: EntityName;
  id: string;
  record: any;
}

export function buildErrorResponse(status: number, message: string, fieldErrors?: Record<string, string[]>) {
  return { status, data: { code: 'error', message, fieldErrors } };
}

/** An in-memory API behind an axios adapter. It implements sync; tests add other routes. */
export function createFakeServer() {
  const feed = new Map<string, FeedEntry>();
  const routes = new Map<string, RouteHandler>();
  let version = 0;
  let findFailure = (_mutation: Mutation): { status: number; message: string } | null => null;

  function writeEntry(entity: EntityName, id: string, record: object | null) {
    version += 1;
    feed.set(`${entity}:${id}`, { version, entity, id, record });
  }

  function deleteRecord(entity: EntityName, id: string) {
    for (const [key, { record }] of feed) {
      if (record?.farmId === id || record?.unitId === id) feed.delete(key);
    }
    writeEntry(entity, id, null);
  }

  function applyMutation(mutation: Mutation) {
    const { mutationId, entity, operation, record } = mutation;
    const getStoredRecord = () => feed.get(`${entity}:${record.id}`)?.record;
    const isResurrection = operation === 'upsert' && getStoredRecord() === null;
    const failure = isResurrection
      ? { status: 409, message: 'This record was deleted.' }
      : findFailure(mutation);
    if (failure) {
      const { status, data } = buildErrorResponse(failure.status, failure.message);
      return { mutationId, status, record: getStoredRecord() ?? null, error: data };
    }
    const isOutdated = Date.parse(record.updatedAt ?? '') < Date.parse(getStoredRecord()?.updatedAt);
    if (operation === 'delete') deleteRecord(entity, record.id);
    else if (!isOutdated) writeEntry(entity, record.id, record);
    return { mutationId, status: 200, record: getStoredRecord() };
  }

  const handlePush: RouteHandler = ({ body }) => ({
    data: { results: body.mutations.map(applyMutation) },
  });

  const handlePull: RouteHandler = ({ params }) => {
    const isReset: boolean = server.isResetDue;
    server.isResetDue = false;
    const entries = [...feed.values()]
      .filter((entry) => isReset || entry.version > Number(params.since ?? 0))
      .sort((first, second) => first.version - second.version);
    const page = entries.slice(0, server.pageSize);
    return {
      data: {
        changes: page.map(({ entity, id, record }) => ({ entity, id, deleted: !record, record })),
        cursor: String(page.at(-1)?.version ?? version),
        hasMore: entries.length > page.length,
        isReset,
      },
    };
  };

  function handleRequest(request: FakeRequest) {
    if (!server.isReachable) return 'network';
    server.requests.push(request);
    return routes.get(request.route)?.(request) ?? buildErrorResponse(404, 'Not found.');
  }

  const adapter: AxiosAdapter = async (config) => {
    const result = await handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params ?? {},
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      timeoutMs: config.timeout,
    });
    if (result === 'network') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (result === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    const { status = 200, data = null } = result;
    const response = { status, statusText: '', data: JSON.stringify(data), headers: {}, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };

  const server = {
    adapter,
    handlePush,
    handlePull,
    deleteRecord,
    isReachable: true,
    /** Makes the next pull restart the feed, as a server that was restored from a backup does. */
    isResetDue: false,
    pageSize: 1000,
    requests: [] as FakeRequest[],
    getRequests: (route: string): FakeRequest[] =>
      server.requests.filter((request) => request.route === route),
    setRoute(route: string, handler: RouteHandler) {
      routes.set(route, handler);
    },
    putRecords(recordSet: RecordSet) {
      for (const [entity, records] of Object.entries(recordSet)) {
        for (const record of records) writeEntry(entity as EntityName, record.id, record);
      }
    },
    getRecords: <Entity extends EntityName>(entity: Entity): EntityRecords[Entity][] =>
      [...feed.values()].flatMap((entry) => (entry.entity === entity && entry.record) || []),
    /** Answers every later mutation that matches `isAffected` with `status`. */
    rejectMutations(status: number, message: string, isAffected = (_mutation: Mutation) => true) {
      findFailure = (mutation) => (isAffected(mutation) ? { status, message } : null);
    },
  };

  routes.set('GET /sync', handlePull);
  routes.set('POST /sync', handlePush);
  routes.set('POST /photos', ({ body }) => ({ status: 201, data: { url: `/photos/${body.get('id')}` } }));
  routes.set('POST /push-tokens', () => ({ status: 204 }));
  routes.set('POST /auth/logout', () => ({ status: 204 }));
  return server;
}

export type FakeServer = ReturnType<typeof createFakeServer>;
