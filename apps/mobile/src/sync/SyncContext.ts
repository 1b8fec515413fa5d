import type { AxiosInstance } from 'axios';

import type { IdService } from '../services/IdService';
import type { PhotoService } from '../services/PhotoService';
import type { NotifyChange } from '../storage/ChangeTopic';
import type { LocalDatabase } from '../storage/LocalDatabase';

/** The dependencies that the steps of a sync share. */
export interface SyncContext {
  userId: string;
  database: LocalDatabase;
  apiClient: AxiosInstance;
  photos: Pick<PhotoService, 'hasPhoto' | 'appendToFormData' | 'deletePhoto'>;
  ids: IdService;
  getNowMs: () => number;
  notifyChange: NotifyChange;
}

/** Runs after every complete pull, so a step that fails is retried by the next sync. */
export type PostPullStep = (
  context: Pick<SyncContext, 'database' | 'apiClient' | 'notifyChange'>,
) => Promise<void>;
