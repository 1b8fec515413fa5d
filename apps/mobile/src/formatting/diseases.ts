import { capitalizeFirstLetter, formatList } from './text';

export const DISEASES = ['downy_mildew', 'powdery_mildew', 'botrytis', 'black_rot'] as const;

export type Disease = (typeof DISEASES)[number];

/** The target of a treatment or the subject of a scouting. */
export type DiseaseTarget = Disease | 'other';

const DISEASE_NAMES: Record<DiseaseTarget, string> = {
  downy_mildew: 'downy mildew',
  powdery_mildew: 'powdery mildew',
  botrytis: 'Botrytis',
  black_rot: 'black rot',
  other: 'other',
};

/** The name inside a sentence: "downy mildew". */
export function getDiseaseName(disease: DiseaseTarget): string {
  return DISEASE_NAMES[disease];
}

/** The name as a label: "Downy mildew". */
export function getDiseaseLabel(disease: DiseaseTarget): string {
  return capitalizeFirstLetter(getDiseaseName(disease));
}

/** "downy mildew and black rot", "downy and powdery mildew" */
export function formatDiseaseList(diseases: readonly DiseaseTarget[]): string {
  return formatList(diseases.map(getDiseaseName)).replace(/^downy mildew and powdery/, 'downy and powdery');
}
