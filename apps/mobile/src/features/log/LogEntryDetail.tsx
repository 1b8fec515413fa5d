import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText, type TextColor } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FieldRow } from '../../components/forms/FieldRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Sprite } from '../../components/Sprite';
import { useSnackbar } from '../../components/useSnackbar';
import type { SpriteName } from '../../constants/art';
import { SPACING } from '../../constants/spacing';
import { capitalizeFirstLetter } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecord } from '../../storage/useRecord';
import { useRecords } from '../../storage/useRecords';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { useDeleteRecord } from '../../sync/useDeleteRecord';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { OfflineBanner } from '../sync/OfflineBanner';
import { PendingSyncBadge } from '../sync/PendingSyncBadge';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { canEditEntry, type LogEntity, type LogEntry, READ_ONLY_MESSAGES } from './LogEntry';

/** A longer title is set in the text typeface. */
const MAX_LARGE_TITLE_LENGTH = 24;

interface LogEntryDetailProps {
  entity: LogEntity;
  entry: LogEntry;
  sprite: SpriteName;
  title: string;
  titleColor?: TextColor;
  dateText: string;
  onEdit: () => void;
  deletion: { message: string; recordIds: readonly string[]; options?: ReactNode };
  children: ReactNode;
}

function useAuthorName({ authorId, farmId }: LogEntry): string {
  const user = useCurrentUser();
  const memberships = useRecords('membership', { farmId }).data;
  if (authorId === user.id) return 'you';
  return (
    memberships?.find(({ userId }) => userId !== null && userId === authorId)?.displayName ??
    'a former member'
  );
}

/** The frame of a treatment's or scouting's detail screen, with Edit and Delete for those who may. */
export function LogEntryDetail(props: LogEntryDetailProps): ReactNode {
  const {
    entity,
    entry,
    sprite,
    title,
    titleColor = 'primary',
    dateText,
    onEdit,
    deletion,
    children,
  } = props;
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const deleteRecord = useDeleteRecord();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const unit = useRecord('unit', entry.unitId).data;
  const authorName = useAuthorName(entry);
  const permissions = useFarmPermissions(entry.farmId);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const canEdit = canEditEntry(permissions, entity, entry);
  const entityLabel = capitalizeFirstLetter(entity);

  async function deleteRecords(): Promise<void> {
    // Leaving first keeps this screen from showing its deleted state during the transition.
    navigation.goBack();
    for (const recordId of deletion.recordIds) {
      await deleteRecord(entity, recordId);
    }
    showSnackbar(`${entityLabel} deleted`);
  }

  const footer = canEdit && (
    <FieldRow minColumnWidth={96}>
      <AppButton
        variant="dangerOutline"
        label="Delete"
        accessibilityLabel={`Delete ${entity}`}
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      <AppButton label="Edit" accessibilityLabel={`Edit ${entity}`} onPress={onEdit} />
    </FieldRow>
  );

  return (
    <Screen title={entityLabel} footer={footer}>
      <ScrollContent>
        <OfflineBanner />
        <View style={styles.summary}>
          <Sprite name={sprite} size={80} />
          <View style={styles.summaryText}>
            <AppText
              role="heading"
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'header'}
              color={titleColor}
            >
              {title}
            </AppText>
            <AppText variant="bodyStrong">{unit?.name}</AppText>
            <AppText color="secondary">{dateText}</AppText>
            <PendingSyncBadge recordId={entry.id} style={styles.badge} />
          </View>
        </View>
        {children}
        {entry.notes !== '' && (
          <Card title="Notes">
            <AppText selectable>{entry.notes}</AppText>
          </Card>
        )}
        {!canEdit && !permissions.isLoading && (
          <Notice tone="unknown" glyph="lock-outline" message={READ_ONLY_MESSAGES[entity]} />
        )}
        <AppText variant="caption" align="center">
          Logged by {authorName} on {formatDateTime(entry.createdAt)}
        </AppText>
      </ScrollContent>
      <ConfirmDialog
        isVisible={isDeleteDialogOpen}
        isDestructive
        title={`Delete this ${entity}?`}
        message={deletion.message}
        confirmLabel="Delete"
        onConfirm={() => deleteRecords().catch(showError)}
        onDismiss={() => setIsDeleteDialogOpen(false)}
      >
        {deletion.options}
      </ConfirmDialog>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xs },
  summaryText: { flex: 1 },
  badge: { marginTop: SPACING.xs },
});
