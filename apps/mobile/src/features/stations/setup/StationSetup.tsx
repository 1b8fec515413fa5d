import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { LeavePrompt } from '../../../components/LeavePrompt';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../services/useServices';
import { OfflineBanner } from '../../sync/OfflineBanner';
import { WARNING_WORDINGS } from '../stationWording';
import type { KeyedStation } from '../types';
import { CopyableValue } from './CopyableValue';
import { createSetupGuide, PROTOCOL_OPTIONS, type StationProtocol } from './setupGuides';
import { useFirstReading } from './useFirstReading';

/** Shows a new key with the set-up steps. It is not a route, so the key stays out of navigation state. */
export function StationSetup({ station }: { station: KeyedStation }): ReactNode {
  const navigation = useNavigation();
  const { config } = useServices();
  const [protocol, setProtocol] = useState<StationProtocol>('ecowitt');
  const { hasArrived, warnings } = useFirstReading(station);
  const { steps, values } = createSetupGuide(protocol, config.apiUrl, station);

  const footer = (
    <>
      {hasArrived ? (
        <Notice tone="low" message="Connected. Readings are arriving." />
      ) : (
        <Notice tone="info" glyph="timer-sand" message="Waiting for the first reading" />
      )}
      <AppButton
        label="Done"
        variant={hasArrived ? 'primary' : 'secondary'}
        onPress={() => navigation.goBack()}
      />
    </>
  );
  return (
    <Screen title="Connect station" isModal footer={footer}>
      <ScrollContent>
        <OfflineBanner />
        {warnings.map((warning) => (
          <Notice key={warning} tone="medium" {...WARNING_WORDINGS[warning]} />
        ))}
        <AppText>
          Choose how the station sends its readings.{' '}
          <AppText variant="bodyStrong">Its key is shown only this once.</AppText>
        </AppText>
        <ChipRow>
          {PROTOCOL_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === protocol}
              onPress={() => setProtocol(value)}
            />
          ))}
        </ChipRow>
        <Card>
          {steps.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <AppText variant="tab" color="primary" style={styles.stepNumber}>
                {index + 1}
              </AppText>
              <AppText style={styles.stepText}>{step}</AppText>
            </View>
          ))}
          {Object.entries(values).map(([label, value]) => (
            <CopyableValue key={label} label={label} value={value} />
          ))}
        </Card>
      </ScrollContent>
      <LeavePrompt
        isEnabled={!hasArrived}
        title="Leave before the first reading?"
        message="The key is not shown again. If you still need it, use Replace key on the station’s page."
        confirmLabel="Leave"
        cancelLabel="Keep waiting"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepNumber: { minWidth: SPACING.lg },
  stepText: { flex: 1 },
});
