import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { listRejections, type Rejection } from './rejections';

export function useRejections(): UseQueryResult<Rejection[]> {
  return useDatabaseQuery({ queryKey: ['rejections'], topics: ['rejections'], readData: listRejections });
}
