import type { Disease } from '../../../formatting/diseases';

interface SymptomTerms {
  /** A plural noun, inside a sentence. */
  name: string;
  appearance: string;
  /** The object of "Check". */
  inspectionTarget: string;
}

export const SYMPTOM_TERMS: Record<Disease, SymptomTerms> = {
  downy_mildew: {
    name: 'oil spots',
    appearance: 'Yellow patches on the upper leaf',
    inspectionTarget: 'the lower leaves',
  },
  powdery_mildew: {
    name: 'powdery patches',
    appearance: 'Grey-white dust, first under the leaf',
    inspectionTarget: 'shaded leaves near the trunk',
  },
  botrytis: {
    name: 'signs of rot',
    appearance: 'Brown, soft berries with grey mould',
    inspectionTarget: 'the tightest bunches',
  },
  black_rot: {
    name: 'leaf spots',
    appearance: 'Round brown spots with black dots',
    inspectionTarget: 'the young leaves and berries',
  },
};
