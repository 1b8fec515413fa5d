import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBlocks } from '../../components/ProgressBlocks';
import { SPACING } from '../../constants/spacing';
import { formatCount } from '../../formatting/text';
import type { ReportRow, ReportSection } from './ReportSection';

interface ReportSectionCardProps {
  section: ReportSection;
  /** Shows only this many of the last rows. */
  maxRowCount?: number;
}

function SectionRow({ label, value, detail, warning, limitUsedPct }: ReportRow): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.headline}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText>{value}</AppText>
      </View>
      {limitUsedPct !== undefined && (
        <ProgressBlocks
          percent={limitUsedPct}
          tone={limitUsedPct > 100 ? 'high' : 'low'}
          accessibilityLabel="Share of the limit used"
        />
      )}
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
      {warning ? (
        <AppText variant="captionStrong" color="high">
          {warning}
        </AppText>
      ) : null}
    </View>
  );
}

export function ReportSectionCard({ section, maxRowCount = Infinity }: ReportSectionCardProps): ReactNode {
  const omittedRowCount = Math.max(0, section.rows.length - maxRowCount);
  return (
    <Card title={section.title} accessory={section.caption}>
      {omittedRowCount > 0 && (
        <AppText variant="caption">
          The PDF also lists {formatCount(omittedRowCount, 'earlier entry', 'earlier entries')}.
        </AppText>
      )}
      {section.rows.slice(omittedRowCount).map((row, index) => (
        <SectionRow key={index} {...row} />
      ))}
      {section.rows.length === 0 && <AppText color="secondary">{section.emptyText}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
});
