import { useSnackbar } from '../../components/useSnackbar';
import { capitalizeFirstLetter } from '../../formatting/text';
import { useIsOnline } from '../../sync/DataContext';
import type { RecordInput } from '../../sync/localWrites';
import { useSaveRecords } from '../../sync/useSaveRecords';
import type { LogEntity } from './LogEntry';

type SaveLogEntries = <Entity extends LogEntity>(
  entity: Entity,
  entries: readonly RecordInput<Entity>[],
) => Promise<void>;

/** Saves the entries and confirms it. Only the server computes advice, which an offline user is told. */
export function useSaveLogEntries(): SaveLogEntries {
  const saveRecords = useSaveRecords();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();

  return async (entity, entries) => {
    await saveRecords(entity, entries);
    const confirmation = `${capitalizeFirstLetter(entity)} saved`;
    showSnackbar(isOnline ? confirmation : `${confirmation}. Advice updates when you are back online.`);
  };
}
