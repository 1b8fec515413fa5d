import { buildForecastEvent, buildInfectionEvent } from '../../../../test/factories/infectionEvent';
import { buildWordingContext } from '../../../../test/factories/riskSnapshot';
import { getInfectionGuidance } from './infectionGuidance';

it.each([
  ['before they get wet, around 22:00.', 'treatment', buildForecastEvent()],
  ['Your last spray should stop this infection.', null, buildForecastEvent({ protected: true })],
  [
    'This infection is too weak to justify a spray.',
    null,
    buildForecastEvent({ actionable: false, actionability: 'too_weak' }),
  ],
  [
    'A curative product can stop it until 03:00 on Saturday',
    'treatment',
    buildForecastEvent({ stage: 'in_progress' }),
  ],
  ['It is too late to cure this infection.', 'scouting', buildInfectionEvent()],
  [
    'No product cures this infection.',
    'scouting',
    buildInfectionEvent({ disease: 'botrytis', curativeDeadline: null }),
  ],
  [
    'check the lower leaves now.',
    'scouting',
    buildInfectionEvent({ stage: 'symptoms_due', symptomsFrom: '2027-06-08T12:00:00Z' }),
  ],
  ['The disease is in the unit', 'scouting', buildInfectionEvent({ outcome: 'confirmed' })],
  ['Your curative spray came in time.', null, buildInfectionEvent({ outcome: 'cured' })],
])('advises "%s" and offers the form %s', (expectedText, entryKind, event) => {
  expect(getInfectionGuidance(event, buildWordingContext())).toEqual({
    text: expect.stringContaining(expectedText),
    entryKind,
  });
});
