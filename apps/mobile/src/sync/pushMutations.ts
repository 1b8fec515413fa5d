import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../api/getErrorMessage';
import type { Schemas } from '../api/types';
import { acceptMutations, deleteMutations, listPendingMutations, type Mutation } from './outbox';
import { hasLocalPhotos, uploadPhotos } from './photoUploads';
import { REJECTION_STATUSES, storeRejections } from './rejections';
import type { SyncContext } from './SyncContext';

/** Small enough for a busy server to apply within the request timeout. */
const BATCH_SIZE = 100;
/** The server's limit, which a batch reaches only together with the failed mutations. */
const MAX_BATCH_SIZE = 500;
/** Each timeout delays the later mutations and the pull, so further uploads wait for the next sync. */
const MAX_UPLOAD_TIMEOUT_COUNT = 2;

type MutationResult = Schemas['MutationResult'];

/** What one push leaves in the outbox for the next sync. */
interface PushState {
  /** Sent, and neither accepted nor rejected. */
  failedMutations: Mutation[];
  /** Ids of the mutations that were not sent because their photos are not uploaded. */
  deferredIds: string[];
  uploadErrors: unknown[];
}

const isAccepted = ({ status }: MutationResult): boolean => status >= 200 && status < 300;
const isRejected = ({ status }: MutationResult): boolean => REJECTION_STATUSES.includes(status);
const isFailed = (result: MutationResult): boolean => !isAccepted(result) && !isRejected(result);

function createResultError({ status, error }: MutationResult): ApiError {
  return new ApiError('http', { status, data: error });
}

function getRejectionMessage(result: MutationResult): string {
  // A 404 carries no explanation, because the server must not reveal whether the record exists.
  return result.status === 404
    ? 'Its unit or farm was deleted, or you no longer have access to it.'
    : getErrorMessage(createResultError(result));
}

/** Returns `mutation` with the URLs of its photos, or null if this push cannot upload them. */
async function attemptUpload(
  context: SyncContext,
  { failedMutations, uploadErrors }: PushState,
  mutation: Mutation,
): Promise<Mutation | null> {
  const hasUnitFailed = failedMutations.some(({ record }) => record.id === mutation.record.unitId);
  const timeouts = uploadErrors.filter((error) => error instanceof ApiError && error.kind === 'timeout');
  if (hasUnitFailed || timeouts.length >= MAX_UPLOAD_TIMEOUT_COUNT) return null;
  try {
    return await uploadPhotos(context, mutation);
  } catch (error) {
    uploadErrors.push(error);
    return null;
  }
}

/**
 * Returns the next mutations to send. A mutation with local photos starts a new batch, because
 * the upload requires its unit, which an earlier mutation may create. `failedMutations` lead every
 * batch, so that the server defers the mutations that depend on them instead of rejecting them.
 */
async function prepareBatch(context: SyncContext, state: PushState): Promise<Mutation[]> {
  const { failedMutations, deferredIds } = state;
  const maxCount = Math.min(failedMutations.length + BATCH_SIZE, MAX_BATCH_SIZE);
  const pendingMutations = await listPendingMutations(context.database, maxCount, deferredIds);
  const failedIds = new Set(failedMutations.map(({ mutationId }) => mutationId));
  const [first, ...others] = pendingMutations.filter(({ mutationId }) => !failedIds.has(mutationId));
  if (!first) return [];
  const preparedFirst = hasLocalPhotos(first) ? await attemptUpload(context, state, first) : first;
  if (preparedFirst === null) {
    deferredIds.push(first.mutationId);
    return prepareBatch(context, state);
  }
  const endIndex = others.findIndex(hasLocalPhotos);
  return [...failedMutations, preparedFirst, ...(endIndex === -1 ? others : others.slice(0, endIndex))];
}

async function sendBatch(
  { apiClient }: SyncContext,
  batch: Mutation[],
  timeoutMs: number,
): Promise<MutationResult[]> {
  const mutations = batch.map((mutation) =>
    mutation.operation === 'delete' ? { ...mutation, record: { id: mutation.record.id } } : mutation,
  );
  const { data } = await apiClient.post<Schemas['MutationResults']>(
    '/sync',
    { mutations },
    { timeout: timeoutMs },
  );
  if (data.results.length !== batch.length) {
    throw new Error(`POST /sync returned ${data.results.length} results, expected ${batch.length}`);
  }
  return data.results;
}

async function storeResults({ database }: SyncContext, results: MutationResult[]): Promise<void> {
  const rejections = results.filter(isRejected).map((result) => ({
    mutationId: result.mutationId,
    message: getRejectionMessage(result),
  }));
  await database.runTransaction(async (transaction) => {
    await acceptMutations(transaction, results.filter(isAccepted));
    if (rejections.length === 0) return;
    await storeRejections(transaction, rejections);
    await deleteMutations(
      transaction,
      rejections.map(({ mutationId }) => mutationId),
    );
  });
}

/**
 * Sends the outbox, oldest first, and calls `onBatchSent` with each batch's number of settled mutations.
 * A mutation that fails, or whose photo upload fails, stays queued while later ones overtake it, and its
 * error is thrown after they have been sent.
 */
export async function pushMutations(
  context: SyncContext,
  timeoutMs: number,
  onBatchSent: (sentCount: number) => void,
): Promise<void> {
  let failures: MutationResult[] = [];
  const state: PushState = { failedMutations: [], deferredIds: [], uploadErrors: [] };
  let batch = await prepareBatch(context, state);
  while (batch.length > 0) {
    const results = await sendBatch(context, batch, timeoutMs);
    await storeResults(context, results);
    await context.notifyChange(
      results.some(isRejected) ? ['all'] : ['outbox', 'rejections', ...batch.map(({ entity }) => entity)],
    );
    failures = results.filter(isFailed);
    const failedIds = new Set(failures.map(({ mutationId }) => mutationId));
    state.failedMutations = batch.filter(({ mutationId }) => failedIds.has(mutationId));
    onBatchSent(batch.length - failures.length);
    batch = await prepareBatch(context, state);
  }
  if (state.uploadErrors.length > 0) throw state.uploadErrors[0];
  if (failures[0]) throw createResultError(failures[0]);
}
