import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getTitleVariant } from '../../components/getTitleVariant';
import { Sprite } from '../../components/Sprite';
import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import type { ViewRef } from '../../services/SharingService';
import type { Report } from './buildReport';
import type { ReportText } from './describeReport';
import { ReportSectionCard } from './ReportSectionCard';
import { RiskCalendar } from './RiskCalendar';

const MAX_LOG_ROW_COUNT = 15;

interface ReportViewProps {
  report: Report;
  text: ReportText;
  /** Refers to the view that is shared as an image. */
  captureRef: ViewRef;
}

export function ReportView({ report, text, captureRef }: ReportViewProps): ReactNode {
  return (
    <View ref={captureRef} collapsable={false} style={styles.report}>
      <Card tone="low" style={styles.header}>
        <Sprite name="logo" size={56} />
        <View style={styles.headerText}>
          <AppText role="heading" variant={getTitleVariant(text.title)} color="primary">
            {text.title}
          </AppText>
          <AppText variant="caption">{text.subtitle}</AppText>
          <AppText variant="bodyStrong">{text.period}</AppText>
        </View>
      </Card>
      <Card title="Risk days">
        <RiskCalendar report={report} />
        <AppText variant="caption">{text.calendarCaption}</AppText>
      </Card>
      {text.summarySections.map((section) => (
        <ReportSectionCard key={section.title} section={section} />
      ))}
      {text.logSections.map((section) => (
        <ReportSectionCard key={section.title} section={section} maxRowCount={MAX_LOG_ROW_COUNT} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding gives the captured image a margin; the negative margin cancels it on screen.
  report: {
    gap: SPACING.md,
    padding: SPACING.md,
    marginHorizontal: -SPACING.md,
    backgroundColor: COLORS.background,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  headerText: { flex: 1 },
});
