import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { LogEntryFormLoader } from '../log/LogEntryFormLoader';
import { ScoutingForm } from './ScoutingForm';

export function ScoutingFormScreen({ route }: ScreenProps<'ScoutingForm'>): ReactNode {
  const { farmId, unitId, scoutingId, disease } = route.params;
  return (
    <LogEntryFormLoader
      entity="scouting"
      farmId={farmId}
      unitId={unitId}
      entryId={scoutingId}
      renderForm={(data, title) => (
        <ScoutingForm {...data} title={title} farmId={farmId} requestedDisease={disease} />
      )}
    />
  );
}
