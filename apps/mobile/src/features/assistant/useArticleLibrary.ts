import type { UseQueryResult } from '@tanstack/react-query';

import type { EntityRecords } from '../../api/types';
import { useRecord } from '../../storage/useRecord';

export function useArticleLibrary(): UseQueryResult<EntityRecords['articleLibrary'] | null> {
  return useRecord('articleLibrary', 'current');
}
