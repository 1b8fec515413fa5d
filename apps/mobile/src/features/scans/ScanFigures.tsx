import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '../../api/types';
import { AppText } from '../../components/AppText';
import { TONES } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import { formatNumber } from '../../formatting/numbers';
import { formatNdvi, formatPri } from './formatIndices';

export function ScanFigures({ scan }: { scan: Pick<Scan, 'ndvi' | 'pri' | 'sampleCount'> }): ReactNode {
  const figures = {
    NDVI: formatNdvi(scan.ndvi),
    PRI: formatPri(scan.pri),
    Samples: formatNumber(scan.sampleCount),
  };
  return (
    <View style={styles.figures}>
      {Object.entries(figures).map(([label, value]) => (
        <View key={label} accessible aria-label={`${label} ${value}`} style={styles.figure}>
          <AppText variant="header" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
            {value}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: SPACING.sm },
  figure: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: TONES.low.surface,
  },
});
