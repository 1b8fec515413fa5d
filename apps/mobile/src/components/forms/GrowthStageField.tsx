import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { BBCH_STAGES, describeBbchStage, getGrowthPhase } from '../../constants/growthStages';
import type { Option } from '../OptionSheet';
import type { FieldProps } from './FieldProps';
import { SelectField } from './SelectField';

const NOT_RECORDED_OPTION: Option<null> = { value: null, label: 'Not recorded' };

function createStageOption(bbchStage: number): Option<number | null> {
  const { name, sprite } = getGrowthPhase(bbchStage);
  return {
    value: bbchStage,
    label: `${describeBbchStage(bbchStage)} (BBCH ${bbchStage})`,
    description: name,
    sprite,
  };
}

interface GrowthStageFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Offers null as a value. */
  isOptional?: boolean;
}

/** Picks a BBCH stage by name and sprite. The form value is the stage number. */
export function GrowthStageField<Values extends FieldValues, Output>({
  isOptional = false,
  ...fieldProps
}: GrowthStageFieldProps<Values, Output>): ReactNode {
  const currentStage: number | null = useWatch({ control: fieldProps.control, name: fieldProps.name });
  // A stored or estimated stage may lie in a gap of the scale; it remains selectable.
  const stages = new Set([...BBCH_STAGES.map((stage) => stage.bbchStage), currentStage ?? 0]);
  const options = [...stages].sort((first, second) => first - second).map(createStageOption);
  return <SelectField {...fieldProps} options={isOptional ? [NOT_RECORDED_OPTION, ...options] : options} />;
}
