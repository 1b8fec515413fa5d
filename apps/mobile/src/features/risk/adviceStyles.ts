import type { SpriteName } from '../../constants/art';
import type { Tone } from '../../constants/colors';
import type { Disease } from '../../formatting/diseases';
import { isOutdated } from './displayLevel';
import type { AdviceState, RiskSnapshot, SprayAdvice } from './types';

interface AdviceStyle {
  tone: Tone;
  sprite: SpriteName;
  /** Units are listed in ascending order of this rank. */
  urgencyRank: number;
}

export const ADVICE_STYLES: Record<AdviceState, AdviceStyle> = {
  spray_curative: { tone: 'high', sprite: 'treatment', urgencyRank: 0 },
  spray_preventive: { tone: 'high', sprite: 'treatment', urgencyRank: 1 },
  scouting_due: { tone: 'medium', sprite: 'scouting', urgencyRank: 2 },
  insufficient_data: { tone: 'unknown', sprite: 'station', urgencyRank: 3 },
  monitor: { tone: 'medium', sprite: 'leafForecast', urgencyRank: 4 },
  protected: { tone: 'info', sprite: 'protection', urgencyRank: 5 },
  no_action: { tone: 'low', sprite: 'leafHealthy', urgencyRank: 6 },
  dormant: { tone: 'unknown', sprite: 'vineDormant', urgencyRank: 7 },
};

export function getAdviceTone(snapshot: RiskSnapshot, now: Date): Tone {
  return isOutdated(snapshot, now) ? 'unknown' : ADVICE_STYLES[snapshot.advice.state].tone;
}

export function isActionAdvised(advice: SprayAdvice): boolean {
  return isSprayAdvised(advice) || advice.state === 'scouting_due';
}

/** The disease of the advice's main reason. */
export function findAdviceDisease({ reasons, diseases }: SprayAdvice): Disease | undefined {
  return reasons[0]?.disease ?? diseases[0];
}

export function isSprayAdvised({ state }: SprayAdvice): boolean {
  return state === 'spray_preventive' || state === 'spray_curative';
}
