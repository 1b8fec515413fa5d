import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Glyph } from '../../components/Glyph';
import { ProgressBlocks } from '../../components/ProgressBlocks';
import { Sprite } from '../../components/Sprite';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/spacing';
import { getDiseaseLabel } from '../../formatting/diseases';
import { joinDetails } from '../../formatting/text';
import type { WordingContext } from '../../formatting/timePhrases';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { InfectionEvent } from './types';
import { describeInfectionStatus, formatProgressTitle } from './wording/infectionStatus';

export function InfectionRow({
  event,
  context,
}: {
  event: InfectionEvent;
  context: WordingContext;
}): ReactNode {
  const navigation = useAppNavigation();
  const status = describeInfectionStatus(event, context);
  const title = formatProgressTitle(status);
  const subtitle = joinDetails([
    getDiseaseLabel(event.disease),
    event.strength,
    // The detail of a forecast names the start of the rain, which may be the day before `infectedAt`.
    (event.stage !== 'forecast' || event.outcome !== null) &&
      context.formatters.formatMonthDay(event.infectedAt),
  ]);

  return (
    <Touchable
      aria-label={`${title}. ${subtitle}. ${status.detail}`}
      onPress={() => navigation.navigate('Infection', { eventId: event.id })}
      style={styles.row}
    >
      <Sprite name={status.sprite} size={48} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
        {status.progressPct !== undefined && (
          <View style={styles.progress}>
            <ProgressBlocks
              percent={status.progressPct}
              tone={status.tone}
              accessibilityLabel={status.title}
            />
          </View>
        )}
        <AppText variant="caption" color="text">
          {status.detail}
        </AppText>
      </View>
      <Glyph name="chevron-right" color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  text: { flex: 1, marginLeft: SPACING.md, marginRight: SPACING.xs },
  progress: { marginVertical: SPACING.xs },
});
