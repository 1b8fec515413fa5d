import type { SpriteName } from './art';

export interface GrowthPhase {
  firstBbchStage: number;
  name: string;
  sprite: SpriteName;
}

const DORMANT_PHASE: GrowthPhase = { firstBbchStage: 0, name: 'Dormant', sprite: 'vineDormant' };

const GROWTH_PHASES: readonly GrowthPhase[] = [
  DORMANT_PHASE,
  { firstBbchStage: 1, name: 'Buds swelling', sprite: 'vineDormant' },
  { firstBbchStage: 7, name: 'Budburst', sprite: 'vineBudburst' },
  { firstBbchStage: 11, name: 'Leaves unfolding', sprite: 'vineShoots' },
  { firstBbchStage: 53, name: 'Before flowering', sprite: 'vineShoots' },
  { firstBbchStage: 60, name: 'Flowering', sprite: 'vineFlowering' },
  { firstBbchStage: 71, name: 'Fruit set', sprite: 'vineBerries' },
  { firstBbchStage: 73, name: 'Berries growing', sprite: 'vineBerries' },
  { firstBbchStage: 81, name: 'Ripening', sprite: 'vineRipening' },
  { firstBbchStage: 91, name: 'After harvest', sprite: 'vineSenescence' },
  { firstBbchStage: 93, name: 'Leaf fall', sprite: 'vineSenescence' },
];

/** The stages that the BBCH scale defines for grapevine. Its numbering has gaps. */
export const BBCH_STAGES: readonly { bbchStage: number; description: string }[] = [
  { bbchStage: 0, description: 'Winter buds closed' },
  { bbchStage: 1, description: 'Buds start to swell' },
  { bbchStage: 3, description: 'Buds swollen' },
  { bbchStage: 5, description: 'Woolly buds' },
  { bbchStage: 7, description: 'First green tips' },
  { bbchStage: 9, description: 'Buds open' },
  { bbchStage: 11, description: '1 leaf unfolded' },
  { bbchStage: 12, description: '2 leaves unfolded' },
  { bbchStage: 13, description: '3 leaves unfolded' },
  { bbchStage: 14, description: '4 leaves unfolded' },
  { bbchStage: 15, description: '5 leaves unfolded' },
  { bbchStage: 16, description: '6 leaves unfolded' },
  { bbchStage: 17, description: '7 leaves unfolded' },
  { bbchStage: 18, description: '8 leaves unfolded' },
  { bbchStage: 19, description: '9 or more leaves' },
  { bbchStage: 53, description: 'Clusters visible' },
  { bbchStage: 55, description: 'Clusters swelling' },
  { bbchStage: 57, description: 'Flowers separating' },
  { bbchStage: 60, description: 'First caps fall' },
  { bbchStage: 61, description: 'Flowering starts' },
  { bbchStage: 63, description: 'Early flowering' },
  { bbchStage: 65, description: 'Full flowering' },
  { bbchStage: 68, description: 'Most caps fallen' },
  { bbchStage: 69, description: 'Flowering ends' },
  { bbchStage: 71, description: 'Berries set' },
  { bbchStage: 73, description: 'Peppercorn size' },
  { bbchStage: 75, description: 'Pea-sized berries' },
  { bbchStage: 77, description: 'Berries start to touch' },
  { bbchStage: 79, description: 'Bunches closed' },
  { bbchStage: 81, description: 'Veraison starts' },
  { bbchStage: 83, description: 'Berries change colour' },
  { bbchStage: 85, description: 'Berries soften' },
  { bbchStage: 89, description: 'Ripe for harvest' },
  { bbchStage: 91, description: 'Wood has ripened' },
  { bbchStage: 92, description: 'Leaves change colour' },
  { bbchStage: 93, description: 'First leaves fall' },
  { bbchStage: 95, description: 'Half the leaves fallen' },
  { bbchStage: 97, description: 'All leaves fallen' },
];

export function getGrowthPhase(bbchStage: number): GrowthPhase {
  return GROWTH_PHASES.findLast((phase) => phase.firstBbchStage <= bbchStage) ?? DORMANT_PHASE;
}

/** Describes the last defined stage at or before `bbchStage`. */
export function describeBbchStage(bbchStage: number): string {
  return BBCH_STAGES.findLast((stage) => stage.bbchStage <= bbchStage)?.description ?? DORMANT_PHASE.name;
}

/** "Full flowering (BBCH 65)" */
export function formatBbchLabel(bbchStage: number): string {
  return `${describeBbchStage(bbchStage)} (BBCH\u00a0${bbchStage})`;
}
