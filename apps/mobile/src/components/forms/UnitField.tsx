import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { VineyardUnit } from '../../api/types';
import { sortByName } from '../../formatting/sorting';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import { SelectField, type SelectFieldProps } from './SelectField';

interface UnitFieldProps<Values extends FieldValues, Output> extends Omit<
  SelectFieldProps<Values, Output, string>,
  'options'
> {
  units: readonly VineyardUnit[];
}

/** Picks vineyard units. The form value is a unit id, or an array of ids with `isMultiple`. */
export function UnitField<Values extends FieldValues, Output>({
  units,
  ...fieldProps
}: UnitFieldProps<Values, Output>): ReactNode {
  const { formatArea } = useFormatters();
  const options = sortByName(units).map((unit) => ({
    value: unit.id,
    label: unit.name,
    description: joinDetails([unit.variety, formatArea(unit.areaHa)]),
  }));
  return <SelectField {...fieldProps} options={options} />;
}
