import type { SpriteName } from '../../constants/art';

const ARTICLE_SPRITES: Record<string, SpriteName> = {
  'black-rot': 'vineBerries',
  botrytis: 'vineRipening',
  'canopy-management': 'vineShoots',
  copper: 'leafProtected',
  'curative-sprays': 'leafWet',
  'downy-mildew': 'leafSymptoms',
  'fungicide-types': 'treatment',
  'growth-stages': 'vineFlowering',
  incubation: 'leafIncubating',
  'labels-and-records': 'report',
  'leaf-wetness': 'humidity',
  'ndvi-and-pri': 'scan',
  'powdery-mildew': 'sun',
  'primary-infection': 'rain',
  protection: 'protection',
  resistance: 'alert',
  'risk-score': 'alert',
  scouting: 'scouting',
  'secondary-infection': 'leafSporulating',
  'spray-advice': 'treatment',
  'spray-timing': 'wind',
  'symptom-forecast': 'leafForecast',
  'weather-data': 'station',
};

/** The server can add articles that this release of the app does not know. */
export function getArticleSprite(articleId: string): SpriteName {
  return ARTICLE_SPRITES[articleId] ?? 'leafHealthy';
}
