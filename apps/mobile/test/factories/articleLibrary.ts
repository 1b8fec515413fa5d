import type { EntityRecords } from '../../src/api/types';

export function buildArticleLibrary(): EntityRecords['articleLibrary'] {
  return {
    id: 'current',
    articles: [
      { id: 'downy-mildew', title: 'Downy mildew', topic: 'Diseases', body: 'Look for **oil spots**.' },
      { id: 'spray-timing', title: 'When to spray', topic: 'Spraying', body: 'Choose a calm, dry hour.' },
    ],
  };
}
