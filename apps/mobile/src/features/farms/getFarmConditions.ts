import type { Schemas } from '../../api/types';
import type { Sky } from '../../constants/art';
import { isOutdated } from '../risk/displayLevel';
import type { UnitWithRisk } from '../risk/useUnitRiskSummaries';
import { getCurrentGrowthStage } from '../units/getCurrentGrowthStage';

/** No source reports cloud cover, so humid air is drawn as an overcast sky. */
const OVERCAST_HUMIDITY_PCT = 75;
const FIRST_LEAF_BBCH_STAGE = 11;
const LEAF_FALL_BBCH_STAGE = 93;

export interface FarmConditions {
  sky: Sky;
  isDormant: boolean;
  airTempC: number | null;
  /** Time of the farm's newest assessment. */
  computedAt: string | null;
}

function selectSky({ daylight, rainMm, relHumidityPct }: Schemas['CurrentConditions']): Sky {
  if (!daylight) return 'night';
  if ((rainMm ?? 0) > 0) return 'rain';
  return (relHumidityPct ?? 0) >= OVERCAST_HUMIDITY_PCT ? 'cloudy' : 'clear';
}

/** Takes the weather from the newest snapshot, unless it is outdated. A farm is dormant if no unit has leaves. */
export function getFarmConditions(
  units: readonly Pick<UnitWithRisk, 'unit' | 'snapshot'>[],
  now: Date,
): FarmConditions {
  const [newestSnapshot] = units
    .flatMap(({ snapshot }) => snapshot ?? [])
    .sort((first, second) => Date.parse(second.computedAt) - Date.parse(first.computedAt));
  const weather =
    newestSnapshot && !isOutdated(newestSnapshot, now) ? newestSnapshot.currentConditions : null;
  const hasLeaves = units.some(({ unit, snapshot }) => {
    const { bbchStage } = getCurrentGrowthStage(unit, snapshot);
    return bbchStage >= FIRST_LEAF_BBCH_STAGE && bbchStage < LEAF_FALL_BBCH_STAGE;
  });

  return {
    sky: weather ? selectSky(weather) : 'cloudy',
    isDormant: units.length > 0 && !hasLeaves,
    airTempC: weather?.airTempC ?? null,
    computedAt: newestSnapshot?.computedAt ?? null,
  };
}
