import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { LogEntryFormLoader } from '../log/LogEntryFormLoader';
import { TreatmentForm } from './form/TreatmentForm';

export function TreatmentFormScreen({ route }: ScreenProps<'TreatmentForm'>): ReactNode {
  const { farmId, unitId, treatmentId, targetDisease } = route.params;
  return (
    <LogEntryFormLoader
      entity="treatment"
      farmId={farmId}
      unitId={unitId}
      entryId={treatmentId}
      renderForm={(data, title) => (
        <TreatmentForm {...data} title={title} farmId={farmId} requestedDisease={targetDisease} />
      )}
    />
  );
}
