import { syncUnitWeather } from '../features/weather/syncUnitWeather';
import type { PostPullStep } from './SyncContext';

export const POST_PULL_STEPS: readonly PostPullStep[] = [syncUnitWeather];
