import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/getErrorMessage';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useSnackbar } from '../../components/useSnackbar';
import { SPACING } from '../../constants/spacing';
import { formatNumber } from '../../formatting/numbers';
import { useDeleteRecord } from '../../sync/useDeleteRecord';
import { useShareSprayRegister } from '../reports/useShareSprayRegister';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import type { DeletionCounts, DeletionScope } from './deletionCounts';
import { useDeletionCounts } from './useDeletionCounts';

const COUNT_LABELS: readonly [keyof DeletionCounts, string][] = [
  ['treatmentCount', 'Treatments'],
  ['scoutingCount', 'Scoutings'],
  ['photoCount', 'Photos'],
  ['scanCount', 'Scans'],
  ['readingCount', 'Station readings'],
  ['assessmentCount', 'Risk scores'],
  ['alertCount', 'Alerts'],
];

interface DeletionDialogProps {
  scope: DeletionScope;
  name: string;
  onDeleted?: () => void;
  onDismiss: () => void;
}

/** Confirms and performs the deletion of a unit or a farm. It is open while it is mounted. */
export function DeletionDialog({ scope, name, onDeleted, onDismiss }: DeletionDialogProps): ReactNode {
  const deleteRecord = useDeleteRecord();
  const shareSprayRegister = useShareSprayRegister();
  const showError = useErrorSnackbar();
  const showSnackbar = useSnackbar();
  const { data: counts, isPending, error: countError, refetch } = useDeletionCounts(scope);
  const entity = scope.unitId ? 'unit' : 'farm';

  async function confirmDeletion(): Promise<void> {
    await deleteRecord(entity, scope.unitId ?? scope.farmId);
    showSnackbar(`${name} was deleted`);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={`Delete ${name}?`}
      message={`The ${entity} and these records are removed for every member. This cannot be undone.`}
      confirmLabel={`Delete ${entity}`}
      isConfirmDisabled={!counts}
      onConfirm={() => confirmDeletion().catch(showError)}
      onDismiss={onDismiss}
    >
      {counts && counts.treatmentCount > 0 && (
        <AppButton
          label="Export spray register first"
          variant="secondary"
          isCompact
          onPress={() => shareSprayRegister(scope).catch(showError)}
        />
      )}
      {isPending && <Skeleton heights={[200]} />}
      {countError && (
        <Notice
          tone="high"
          message={getErrorMessage(countError)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {counts && (
        <Card tone="high" style={styles.counts}>
          {entity === 'farm' && <DetailRow label="Units" value={formatNumber(counts.unitCount)} />}
          {COUNT_LABELS.map(
            ([key, label]) =>
              counts[key] !== undefined && (
                <DetailRow key={key} label={label} value={formatNumber(counts[key])} />
              ),
          )}
          {counts.readingCount === undefined && (
            <AppText variant="caption">
              Its station readings, risk scores and alerts go too. Counting them needs the server.
            </AppText>
          )}
        </Card>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.xs },
});
