import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { ENGINE_THRESHOLDS } from '../../api/generated/engineThresholds';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LEVEL_LABELS } from '../../components/LevelBadge';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCurrentUser } from '../../stores/useCurrentUser';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { NotificationPermissionRow } from './NotificationPermissionRow';
import { useUpdateUser } from './useUpdateUser';

const THRESHOLD_OPTIONS = [
  {
    value: 'medium',
    label: LEVEL_LABELS.medium,
    meaning: `alerts from a risk score of ${ENGINE_THRESHOLDS.mediumFromScore}: earlier, and more often.`,
  },
  {
    value: 'high',
    label: LEVEL_LABELS.high,
    meaning: `alerts from a risk score of ${ENGINE_THRESHOLDS.highFromScore}.`,
  },
] as const;

export function AlertSettingsCard(): ReactNode {
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const showError = useErrorSnackbar();

  return (
    <Card title="Alert threshold">
      <SegmentedControl
        accessibilityLabel="Alert threshold"
        options={THRESHOLD_OPTIONS}
        value={user.alertThreshold}
        onChange={(alertThreshold) => updateUser({ alertThreshold }).catch(showError)}
      />
      {THRESHOLD_OPTIONS.map(({ value, label, meaning }) => {
        const color = value === user.alertThreshold ? 'text' : 'secondary';
        return (
          <AppText key={value} color={color}>
            <AppText variant="bodyStrong" color={color}>
              {label}
            </AppText>{' '}
            {meaning}
          </AppText>
        );
      })}
      <AppText variant="caption">
        Either way, you are alerted when an infection threatens unprotected vines.
      </AppText>
      <Divider />
      <NotificationPermissionRow />
    </Card>
  );
}
