import type { ButtonAction } from '../../components/AppButton';
import type { Disease } from '../../formatting/diseases';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LogEntity } from '../log/LogEntry';

/** Returns the actions that open the treatment and scouting forms for one unit and disease. */
export function useLogActions(
  { farmId, unitId }: { farmId: string; unitId: string },
  disease: Disease | undefined,
): Record<LogEntity, ButtonAction> {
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
