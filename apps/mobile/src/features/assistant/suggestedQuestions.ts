import type { SpriteName } from '../../constants/art';
import type { AdviceState } from '../risk/types';

export interface SuggestedQuestion {
  text: string;
  sprite: SpriteName;
}

const SPRAY_NEEDED: SuggestedQuestion = { text: 'Do I need to spray?', sprite: 'treatment' };
const RISK_LEVEL: SuggestedQuestion = { text: 'Why is the risk at this level?', sprite: 'alert' };
const OIL_SPOTS: SuggestedQuestion = { text: 'When could oil spots appear?', sprite: 'leafIncubating' };
const SCOUTING: SuggestedQuestion = { text: 'What should I look for when scouting?', sprite: 'scouting' };
const FEWER_SPRAYS: SuggestedQuestion = {
  text: 'How can I reduce disease without sprays?',
  sprite: 'leafHealthy',
};

export const FARM_QUESTIONS: readonly SuggestedQuestion[] = [
  { text: 'Which units need attention first?', sprite: 'location' },
  { text: 'How long does a spray protect?', sprite: 'protection' },
  SCOUTING,
];

const QUESTIONS_BY_ADVICE: Record<AdviceState, readonly SuggestedQuestion[]> = {
  dormant: [{ text: 'When do primary infections start in spring?', sprite: 'vineBudburst' }, FEWER_SPRAYS],
  spray_preventive: [
    { text: 'Why do I need to spray?', sprite: 'rain' },
    { text: 'What is the best time to spray?', sprite: 'wind' },
    { text: 'Which type of product should I use?', sprite: 'treatment' },
  ],
  spray_curative: [
    { text: 'Is it too late to cure this infection?', sprite: 'leafWet' },
    { text: 'What if I have no curative product?', sprite: 'treatment' },
    OIL_SPOTS,
  ],
  scouting_due: [SCOUTING, OIL_SPOTS, SPRAY_NEEDED],
  insufficient_data: [{ text: 'Which weather data is missing?', sprite: 'station' }, SCOUTING],
  protected: [{ text: 'How long will my protection last?', sprite: 'protection' }, RISK_LEVEL, SCOUTING],
  monitor: [SPRAY_NEEDED, OIL_SPOTS, RISK_LEVEL],
  no_action: [{ text: 'Why is no spray needed?', sprite: 'sun' }, RISK_LEVEL, FEWER_SPRAYS],
};

/** `adviceState` is undefined until the unit's risk has been computed. */
export function getUnitQuestions(adviceState: AdviceState | undefined): readonly SuggestedQuestion[] {
  return adviceState ? QUESTIONS_BY_ADVICE[adviceState] : [SPRAY_NEEDED, SCOUTING, FEWER_SPRAYS];
}
