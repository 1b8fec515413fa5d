import type { User } from '../../api/types';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { useSaveRecords } from '../../sync/useSaveRecords';

type UserSettings = Pick<User, 'displayName' | 'alertThreshold' | 'unitSystem'>;

export function useUpdateUser(): (changes: Partial<UserSettings>) => Promise<void> {
  const user = useCurrentUser();
  const saveRecords = useSaveRecords();
  return (changes) => saveRecords('user', [{ ...user, ...changes }]);
}
