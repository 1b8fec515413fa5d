import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { getTitleVariant } from '../../components/getTitleVariant';
import { LevelBadge } from '../../components/LevelBadge';
import { TitleRow } from '../../components/TitleRow';
import type { RiskOverview } from '../risk/summarizeUnitRisk';
import { PendingSyncBadge } from '../sync/PendingSyncBadge';

interface RiskSummaryProps {
  recordId: string;
  name: string;
  nameVariant: 'header' | 'heading';
  details: string;
  risk: RiskOverview | null;
  style?: StyleProp<ViewStyle>;
}

/** The text of a farm card or a unit card: name, level, details and advice. */
export function RiskSummary({
  recordId,
  name,
  nameVariant,
  details,
  risk,
  style,
}: RiskSummaryProps): ReactNode {
  return (
    <View style={[styles.summary, style]}>
      <TitleRow>
        <AppText
          variant={nameVariant === 'header' ? getTitleVariant(name) : nameVariant}
          color={nameVariant === 'header' ? 'primary' : 'text'}
          style={styles.name}
        >
          {name}
        </AppText>
        {risk && <LevelBadge level={risk.level} label={risk.levelLabel} tone={risk.levelTone} />}
      </TitleRow>
      <AppText variant="caption">{details}</AppText>
      {risk && (
        <AppText variant="label" color={risk.adviceTone}>
          {risk.adviceLine}
        </AppText>
      )}
      <PendingSyncBadge recordId={recordId} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 1 },
  name: { flexShrink: 1 },
});
