import { useState, type ReactNode } from 'react';

import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecord } from '../../storage/useRecord';
import { useRecords } from '../../storage/useRecords';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { formatNdvi } from './formatIndices';
import { IndicesExplanationSheet } from './IndicesExplanationSheet';
import { NdviTrendChart } from './NdviTrendChart';
import { ScanFigures } from './ScanFigures';
import { ScanRow } from './ScanRow';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 20;

export function ScansCard({ unitId }: { unitId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { formatMonthDay } = useFormatters();
  const farmId = useRecord('unit', unitId).data?.farmId ?? '';
  const { data: scans } = useRecords('scan', { unitId });
  const { canManageDataSources } = useFarmPermissions(farmId);
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  if (!scans) return null;
  const [latestScan] = scans;

  return (
    <Card title="Leaf scans" accessory={latestScan && `Latest: ${formatMonthDay(latestScan.takenAt)}`}>
      {latestScan ? (
        <ScanFigures scan={latestScan} />
      ) : (
        <ListRow
          sprite="scan"
          title="No scans yet"
          subtitle="Spectrometer scans show when the canopy comes under stress."
        />
      )}
      {latestScan?.stressFlag && latestScan.baselineNdvi !== null && (
        <Notice
          tone="medium"
          title={`NDVI is ${formatNdvi(latestScan.baselineNdvi - latestScan.ndvi)} below its 30-day mean`}
          message="The canopy is under stress. A scan cannot tell why, so go and look."
        />
      )}
      {scans.length > 1 && <NdviTrendChart scans={scans} />}
      {scans.slice(0, visibleRowCount).map((scan) => (
        <ScanRow key={scan.id} scan={scan} canDelete={canManageDataSources} />
      ))}
      {scans.length > visibleRowCount && (
        <AppButton
          label="Show earlier scans"
          variant="text"
          isCompact
          onPress={() => setVisibleRowCount(visibleRowCount + ROW_COUNT_INCREMENT)}
        />
      )}
      <ListRow
        glyph="help-circle-outline"
        title="What are NDVI and PRI?"
        onPress={() => setIsExplanationVisible(true)}
      />
      {canManageDataSources && (
        <AppButton
          label="Import scan"
          variant="secondary"
          onPress={() => navigation.navigate('ScanImport', { farmId, unitId })}
        />
      )}
      <IndicesExplanationSheet
        isVisible={isExplanationVisible}
        onDismiss={() => setIsExplanationVisible(false)}
      />
    </Card>
  );
}
