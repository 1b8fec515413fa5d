import type { User } from '../api/types';
import { useRecord } from '../storage/useRecord';
import { useSession } from '../sync/DataContext';

export function useCurrentUser(): User {
  const { user } = useSession();
  return useRecord('user', user.id).data ?? user;
}
