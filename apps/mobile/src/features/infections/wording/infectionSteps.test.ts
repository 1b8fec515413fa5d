import { buildForecastEvent, buildInfectionEvent } from '../../../../test/factories/infectionEvent';
import { buildWordingContext } from '../../../../test/factories/riskSnapshot';
import { listInfectionSteps } from './infectionSteps';

const NO_SYMPTOMS = { symptomsFrom: null, symptomsTo: null, incubationPct: null };

// The current step is in brackets.
it.each([
  ['[Warned] > Infection > Incubation > Oil spots > Can spread', buildForecastEvent()],
  ['[Forecast] > Wetness expected', buildForecastEvent({ protected: true, firstWarnedAt: null })],
  [
    'Warned > [Under way] > Incubation > Oil spots > Can spread',
    buildForecastEvent({ stage: 'in_progress' }),
  ],
  ['Warned > Infected > [Incubating] > Oil spots > Can spread', buildInfectionEvent()],
  [
    'Infected > Incubated > [Oil spots due] > Can spread',
    buildInfectionEvent({ stage: 'symptoms_due', firstWarnedAt: null }),
  ],
  [
    'Warned > Infected > Incubated > Oil spots due > [Can spread]',
    buildInfectionEvent({ stage: 'sporulating' }),
  ],
  ['Warned > Wetness expected > [Did not happen]', buildForecastEvent({ outcome: 'cancelled' })],
  [
    'Warned > Leaves wet > [Blocked]',
    buildInfectionEvent({ stage: 'in_progress', outcome: 'blocked', protected: true }),
  ],
  ['Warned > Infected > [Cured]', buildInfectionEvent({ ...NO_SYMPTOMS, outcome: 'cured' })],
  [
    'Warned > Infected > Incubated > Oil spots due > [Confirmed]',
    buildInfectionEvent({ stage: 'symptoms_due', outcome: 'confirmed' }),
  ],
  [
    'Warned > Infected > Incubated > Oil spots due > [No symptoms]',
    buildInfectionEvent({ stage: 'symptoms_due', outcome: 'symptoms_absent' }),
  ],
  [
    'Warned > Infected > Incubated > Oil spots due > [Not confirmed]',
    buildInfectionEvent({ stage: 'symptoms_due', outcome: 'expired' }),
  ],
  ['Warned > Infected > [Incubating] > Leaf spots', buildInfectionEvent({ disease: 'black_rot' })],
  ['Warned > Infected > [Incubating]', buildInfectionEvent({ ...NO_SYMPTOMS, disease: 'botrytis' })],
])('lists the course %s', (expected, event) => {
  const titles = listInfectionSteps(event, buildWordingContext()).map(({ title, state }) =>
    state === 'current' ? `[${title}]` : title,
  );

  expect(titles.join(' > ')).toBe(expected);
});
