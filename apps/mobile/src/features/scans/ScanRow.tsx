import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { GlyphButton } from '../../components/GlyphButton';
import { SPACING } from '../../constants/spacing';
import { formatCount, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { useDeleteRecord } from '../../sync/useDeleteRecord';
import { PendingSyncBadge } from '../sync/PendingSyncBadge';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { formatNdvi, formatPri } from './formatIndices';

export function ScanRow({ scan, canDelete }: { scan: Scan; canDelete: boolean }): ReactNode {
  const deleteRecord = useDeleteRecord();
  const showError = useErrorSnackbar();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const dateText = useFormatters().formatDate(scan.takenAt);

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <View style={styles.headline}>
          <AppText variant="bodyStrong">{dateText}</AppText>
          {scan.stressFlag && <Badge label="Canopy stress" tone="medium" />}
          <PendingSyncBadge recordId={scan.id} />
        </View>
        <AppText variant="caption">
          {joinDetails([
            `NDVI ${formatNdvi(scan.ndvi)}`,
            `PRI ${formatPri(scan.pri)}`,
            formatCount(scan.sampleCount, 'sample'),
          ])}
        </AppText>
      </View>
      {canDelete && (
        <GlyphButton
          glyph="trash-can-outline"
          accessibilityLabel={`Delete the scan of ${dateText}`}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        title="Delete this scan?"
        message={`${joinDetails([dateText, scan.fileName])}. It is removed for everyone on the farm.`}
        confirmLabel="Delete scan"
        isDestructive
        onConfirm={() => deleteRecord('scan', scan.id).catch(showError)}
        onDismiss={() => setIsConfirmingDeletion(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
