import { type ReactNode, useState } from 'react';

import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/useSnackbar';
import { formatCount, joinSentences } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import type { KeyedStation, Station } from './types';
import { useStationApi } from './useStationApi';

interface StationActionsCardProps {
  station: Station;
  onKeyReplaced: (station: KeyedStation) => void;
}

export function StationActionsCard({ station, onKeyReplaced }: StationActionsCardProps): ReactNode {
  const { id: stationId, readingCount } = station;
  const navigation = useAppNavigation();
  const { deleteStation, replaceKey } = useStationApi();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [openDialog, setOpenDialog] = useState<'replaceKey' | 'unlink' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  async function unlinkStation(): Promise<void> {
    await deleteStation(stationId);
    navigation.goBack();
    showSnackbar(`${station.name} unlinked`);
  }

  return (
    <Card>
      <ListRow
        glyph="pencil-outline"
        title="Edit station"
        subtitle="Name, units and sensors"
        onPress={() => navigation.navigate('StationSettings', { stationId })}
      />
      <ListRow
        glyph="file-upload-outline"
        title="Import history"
        subtitle="Add the season so far from a CSV file"
        onPress={() => navigation.navigate('StationImport', { stationId })}
      />
      <ListRow
        glyph="key-outline"
        title="Replace key"
        subtitle="Get a new key and the set-up steps"
        onPress={() => setOpenDialog('replaceKey')}
      />
      <ListRow
        glyph="link-off"
        title="Unlink station"
        isDestructive
        onPress={() => setOpenDialog('unlink')}
      />
      <ConfirmDialog
        isVisible={openDialog === 'replaceKey'}
        title="Replace the key?"
        message="The old key stops working at once. No readings arrive until you enter the new key in the station."
        confirmLabel="Replace key"
        onConfirm={() => replaceKey(stationId).then(onKeyReplaced, showError).finally(closeDialog)}
        onDismiss={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'unlink'}
        isDestructive
        title={`Unlink ${station.name}?`}
        message={joinSentences([
          readingCount > 0 && `This deletes its ${formatCount(readingCount, 'reading')} for good.`,
          'Its key stops working and its units go back to the forecast.',
        ])}
        confirmLabel="Unlink"
        onConfirm={() => unlinkStation().catch(showError).finally(closeDialog)}
        onDismiss={closeDialog}
      />
    </Card>
  );
}
