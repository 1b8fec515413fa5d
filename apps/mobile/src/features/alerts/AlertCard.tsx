import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/forms/FieldRow';
import { LevelBadge } from '../../components/LevelBadge';
import { Sprite } from '../../components/Sprite';
import { TitleRow } from '../../components/TitleRow';
import type { Tone } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { formatAge } from '../../formatting/dates';
import { getDiseaseLabel } from '../../formatting/diseases';
import { joinDetails } from '../../formatting/text';
import type { WordingContext } from '../../formatting/timePhrases';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useSaveRecords } from '../../sync/useSaveRecords';
import { PendingSyncBadge } from '../sync/PendingSyncBadge';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { describeAlertCause } from './describeAlertCause';
import type { Alert, AlertListItem } from './types';

/** An alert is Low only because of protection, so it takes the colour of protection. */
function getAlertTone({ status, level }: Alert): Tone {
  if (status !== 'open') return 'unknown';
  return level === 'low' ? 'info' : level;
}

interface AlertCardProps extends AlertListItem {
  showsFarmName: boolean;
  context: WordingContext;
}

export function AlertCard({ alert, unitName, farmName, showsFarmName, context }: AlertCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const saveRecords = useSaveRecords();
  const showError = useErrorSnackbar();
  const { headline, detail, sprite } = describeAlertCause(alert, context);
  const openUnit = (): void => navigation.navigate('UnitDetail', { unitId: alert.unitId, tab: 'Risk' });

  async function acknowledgeAlert(): Promise<void> {
    await saveRecords('alert', [{ ...alert, status: 'acknowledged' }]);
    haptics.playFeedback('success');
  }

  return (
    <Card testID="alert-card" style={styles.card}>
      <View style={styles.row}>
        <Sprite name={sprite} size={40} />
        <View style={styles.text}>
          <TitleRow>
            <AppText role="heading" variant="heading" style={styles.title}>
              {unitName}
            </AppText>
            <LevelBadge level={alert.level} tone={getAlertTone(alert)} />
          </TitleRow>
          <AppText variant="caption">
            {joinDetails([
              showsFarmName && farmName,
              getDiseaseLabel(alert.disease),
              formatAge(alert.causeChangedAt, context.now),
            ])}
          </AppText>
        </View>
      </View>
      <AppText>
        <AppText variant="bodyStrong">{headline}</AppText> {detail}
      </AppText>
      <PendingSyncBadge recordId={alert.id} />
      {alert.status === 'open' ? (
        <FieldRow minColumnWidth={116}>
          <AppButton
            label="Acknowledge"
            variant="secondary"
            isCompact
            onPress={() => acknowledgeAlert().catch(showError)}
          />
          <AppButton label="Open unit" isCompact onPress={openUnit} />
        </FieldRow>
      ) : (
        <TitleRow style={styles.pastFooter}>
          <AppText variant="captionStrong" color="secondary">
            {alert.status === 'acknowledged' ? 'Acknowledged' : 'Ended'}
          </AppText>
          <AppButton label="Open unit" variant="text" isCompact onPress={openUnit} />
        </TitleRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  title: { flexShrink: 1 },
  pastFooter: { marginVertical: -SPACING.sm },
});
