import type { ImportOptions, StationImport } from '../types';

interface AmbiguityQuestion {
  title: string;
  answers: { label: string; options: ImportOptions }[];
}

/** The errors that an answer resolves without a change to the file. */
export const AMBIGUITY_QUESTIONS: Partial<Record<StationImport['errorCode'], AmbiguityQuestion>> = {
  ambiguous_date_order: {
    title: 'How are dates written?',
    answers: [
      { label: 'Day first (31/05)', options: { dateOrder: 'day_first' } },
      { label: 'Month first (05/31)', options: { dateOrder: 'month_first' } },
    ],
  },
  ambiguous_units: {
    title: 'Which units does it use?',
    answers: [
      { label: '°C and millimetres', options: { units: 'metric' } },
      { label: '°F and inches', options: { units: 'imperial' } },
    ],
  },
  ambiguous_clock: {
    title: 'Which time does it keep?',
    answers: [
      { label: 'Winter time all year', options: { clock: 'standard' } },
      { label: 'UTC', options: { clock: 'utc' } },
    ],
  },
};
