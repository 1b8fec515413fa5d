import type { ReactNode } from 'react';

import type { VineyardUnit } from '../../../api/types';
import { NumberField } from '../../../components/forms/NumberField';
import type { TreatmentSectionProps } from './createTreatmentSchema';
import { formatAreaLimit } from './treatmentFormValues';

interface TreatedAreaFieldProps extends TreatmentSectionProps {
  unit: VineyardUnit;
  label: string;
}

export function TreatedAreaField({ form, context, unit, label }: TreatedAreaFieldProps): ReactNode {
  return (
    <NumberField
      key={unit.id}
      control={form.control}
      name={`areas.${unit.id}`}
      label={label}
      suffix={`of ${formatAreaLimit(unit, context.formatters)}`}
    />
  );
}
