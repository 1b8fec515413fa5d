import type { PostPullStep } from './SyncContext';

export const POST_PULL_STEPS: readonly PostPullStep[] = [];
