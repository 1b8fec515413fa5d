import type { ButtonAction } from '../../components/AppButton';
import type { Disease } from '../../formatting/diseases';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export type LogEntryKind = 'treatment' | 'scouting';

/** Returns the actions that open the treatment and scouting forms for one unit and disease. */
export function useLogActions(
  { farmId, unitId }: { farmId: string; unitId: string },
  disease: Disease | undefined,
): Record<LogEntryKind, ButtonAction> {
  const navigation = useAppNavigation();
  return {
    treatment: {
      label: 'Log treatment',
      onPress: () => navigation.navigate('TreatmentForm', { farmId, unitId, targetDisease: disease }),
    },
    scouting: {
      label: 'Log scouting',
      onPress: () => navigation.navigate('ScoutingForm', { farmId, unitId, disease }),
    },
  };
}
