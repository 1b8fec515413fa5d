import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBlocks } from '../../components/ProgressBlocks';
import { Sprite } from '../../components/Sprite';
import { TitleRow } from '../../components/TitleRow';
import { TONES, type Tone } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import { joinDetails } from '../../formatting/text';
import { formatProgressTitle } from './wording/infectionStatus';
import type { InfectionStep } from './wording/infectionSteps';

const STATE_LABELS: Record<InfectionStep['state'], string> = {
  completed: 'Earlier',
  current: 'Current stage',
  upcoming: 'Expected',
};

function StepRow({ step, tone }: { step: InfectionStep; tone: Tone }): ReactNode {
  const title = formatProgressTitle(step);
  return (
    <View
      accessible
      aria-label={`${STATE_LABELS[step.state]}: ${joinDetails([title, step.timeLabel, step.detail])}`}
      style={[styles.step, step.state === 'current' && { backgroundColor: TONES[tone].fill }]}
    >
      <View style={step.state === 'upcoming' && styles.upcoming}>
        <Sprite name={step.sprite} size={40} />
      </View>
      <View style={styles.text}>
        <TitleRow>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption">{step.timeLabel}</AppText>
        </TitleRow>
        <AppText variant="caption">{step.detail}</AppText>
        {step.progressPct !== undefined && (
          <View style={styles.progress}>
            <ProgressBlocks percent={step.progressPct} tone={tone} accessibilityLabel={step.title} />
          </View>
        )}
      </View>
    </View>
  );
}

export function InfectionStepsCard({
  steps,
  tone,
}: {
  steps: readonly InfectionStep[];
  tone: Tone;
}): ReactNode {
  return (
    <Card style={styles.card}>
      {steps.map((step) => (
        <StepRow key={step.title} step={step} tone={tone} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm },
  step: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  upcoming: { opacity: 0.45 },
  text: { flex: 1 },
  title: { flexShrink: 1 },
  progress: { marginTop: SPACING.xs },
});
