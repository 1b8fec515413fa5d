import { BBCH_STAGES, formatBbchLabel, getGrowthPhase } from '../../constants/growthStages';
import type { Option } from '../OptionSheet';

/** Lists the defined stages, and `currentStage`, which may lie in a gap of the scale if it is estimated. */
export function createGrowthStageOptions(currentStage: number | null): Option<number>[] {
  const stages = new Set([...BBCH_STAGES.map((stage) => stage.bbchStage), currentStage ?? 0]);
  return [...stages]
    .sort((first, second) => first - second)
    .map((value) => {
      const { name, sprite } = getGrowthPhase(value);
      return { value, label: formatBbchLabel(value), description: name, sprite };
    });
}
