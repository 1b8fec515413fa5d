import { differenceInDays } from 'date-fns';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import type { TreatmentSectionProps } from './createTreatmentSchema';

const STAGE_VALIDITY_DAYS = 7;

/** Today's growth stage is no default for an older spray, so backdating a new treatment clears it. */
export function useDatedGrowthStages(
  { form: { control, getValues, setValue }, context }: TreatmentSectionProps,
  currentBbchStages: Record<string, number>,
): void {
  const appliedAt = useWatch({ control, name: 'appliedAt' });
  const isBackdated = differenceInDays(new Date(), appliedAt) > STAGE_VALIDITY_DAYS;
  const isNew = context.treatment === null;

  useEffect(() => {
    if (!isNew) return;
    for (const [unitId, currentStage] of Object.entries(currentBbchStages)) {
      const [outdatedDefault, newDefault] = isBackdated ? [currentStage, null] : [null, currentStage];
      if (getValues(`bbchStages.${unitId}`) === outdatedDefault) setValue(`bbchStages.${unitId}`, newDefault);
    }
  }, [isNew, isBackdated, currentBbchStages, getValues, setValue]);
}
