import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { LevelBadge } from '../../components/LevelBadge';
import type { DisplayLevel } from '../../components/LevelBars';
import { SPACING } from '../../constants/spacing';
import { isOutdated } from './displayLevel';
import type { SnapshotProps, SymptomForecast } from './types';
import { describeSymptomChance, describeSymptomReason, raisesSymptomChance } from './wording/symptomForecast';

const LEVEL_BADGES: Record<SymptomForecast['level'], { level: DisplayLevel; label: string }> = {
  unlikely: { level: 'low', label: 'Unlikely' },
  possible: { level: 'medium', label: 'Possible' },
  elevated: { level: 'high', label: 'Elevated' },
};

const MODEL_NOTES: Record<SymptomForecast['model'], string> = {
  weather_only: 'From the weather alone; scoutings on this farm make it sharper.',
  weather_and_scouting: 'From the weather and this farm’s scoutings.',
};

export function SymptomForecastCard({ snapshot, context: { formatters, now } }: SnapshotProps): ReactNode {
  const forecast = snapshot.symptomForecast;
  if (!forecast) return null;

  return (
    <Card
      title="Symptom forecast"
      accessory={
        <LevelBadge
          {...LEVEL_BADGES[forecast.level]}
          tone={isOutdated(snapshot, now) ? 'unknown' : undefined}
        />
      }
    >
      <AppText>{describeSymptomChance(forecast)}</AppText>
      <View style={styles.reasons}>
        {forecast.reasons.map((reason) => {
          const text = describeSymptomReason(reason, formatters);
          const isRaising = raisesSymptomChance(reason);
          return (
            <View
              key={text}
              accessible
              aria-label={`${isRaising ? 'Raises' : 'Lowers'} the chance: ${text}`}
              style={styles.reason}
            >
              <Glyph
                name={isRaising ? 'arrow-up' : 'arrow-down'}
                size={20}
                color={isRaising ? 'high' : 'secondary'}
              />
              <AppText style={styles.reasonText}>{text}</AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption">{`${MODEL_NOTES[forecast.model]} It says when to scout, never when to spray.`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: SPACING.xs },
  reason: { flexDirection: 'row', gap: SPACING.sm },
  reasonText: { flex: 1 },
});
