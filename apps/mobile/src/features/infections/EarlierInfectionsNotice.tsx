import type { ReactNode } from 'react';

import type { ButtonAction } from '../../components/AppButton';
import { Notice } from '../../components/Notice';

/** Infections found in the weather before a unit was created assume that nobody had sprayed. */
export function EarlierInfectionsNotice({
  onLogTreatment,
}: {
  onLogTreatment: ButtonAction['onPress'];
}): ReactNode {
  return (
    <Notice
      tone="info"
      title="Did you spray before adding this unit?"
      message="Past weather allowed an infection. Log your earlier sprays with their dates, or scout to see whether it took hold."
      action={{ label: 'Log an earlier spray', onPress: onLogTreatment }}
    />
  );
}
