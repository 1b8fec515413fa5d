import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import type { Option } from '../OptionSheet';
import { createGrowthStageOptions } from './createGrowthStageOptions';
import type { FieldProps } from './FieldProps';
import { SelectField } from './SelectField';

const NOT_RECORDED_OPTION: Option<number | null> = { value: null, label: 'Not recorded' };

interface GrowthStageFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Offers null as a value. */
  isOptional?: boolean;
}

/** Picks a BBCH stage by name and sprite. The form value is the stage number. */
export function GrowthStageField<Values extends FieldValues, Output>({
  isOptional = false,
  ...fieldProps
}: GrowthStageFieldProps<Values, Output>): ReactNode {
  const options = createGrowthStageOptions(useWatch({ control: fieldProps.control, name: fieldProps.name }));
  return <SelectField {...fieldProps} options={isOptional ? [NOT_RECORDED_OPTION, ...options] : options} />;
}
