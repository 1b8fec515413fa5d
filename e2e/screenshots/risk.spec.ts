import { DORMANT_FARM, MAIN_FARM, OWNER, SECOND_FARM } from '../support/seed';
import { test } from './fixtures';

/** Each sample unit's advice state, and the infections that its season timeline lists. */
const SAMPLE_UNITS = [
  {
    farmName: MAIN_FARM,
    unitName: 'River terrace',
    adviceState: 'protected',
    infectionTitles: { covered: /^Covered by a spray/, blocked: /^Blocked/ },
  },
  {
    farmName: MAIN_FARM,
    unitName: 'Chapel field',
    adviceState: 'scouting-due',
    infectionTitles: { symptoms: /^(Oil spots due|Can spread)/ },
  },
  { farmName: MAIN_FARM, unitName: 'Top ridge', adviceState: 'no-action' },
  {
    farmName: SECOND_FARM,
    unitName: 'Mill bend',
    adviceState: 'spray-curative',
    infectionTitles: { 'in-progress': /^Infection under way/ },
  },
  { farmName: SECOND_FARM, unitName: 'Upper terraces', adviceState: 'monitor' },
  { farmName: SECOND_FARM, unitName: 'Far hollow', adviceState: 'insufficient-data' },
  { farmName: DORMANT_FARM, unitName: 'Home block', adviceState: 'dormant' },
];

test.beforeEach(({ phone }) => phone.signIn(OWNER));

test('advice spray-preventive and its explanation', async ({ phone, captureScreen }) => {
  await phone.openFarm(MAIN_FARM);
  await phone.openUnit('North slope');
  await captureScreen('unit-risk');
  await phone.tapControls('Why?');
  await captureScreen('why');
  await captureScreen('why-inputs', { topText: 'Your vines' });
  await phone.tapControls('Back');
  await captureScreen('unit-risk-infections', { topText: 'Risk now' });
  await captureScreen('unit-risk-charts', { topText: 'Risk score' });
  await phone.tapControls(/^Powdery mildew,/);
  await captureScreen('unit-risk-powdery-mildew', { topText: 'Powdery mildew' });
  await captureScreen('unit-risk-protection', { topText: 'Protection' });
});

test('season timeline and open infections', async ({ phone, captureScreen }) => {
  await phone.openFarm(MAIN_FARM);
  await phone.openUnit('North slope');
  await phone.tapControls(/^Season timeline,/);
  await captureScreen('season-timeline');
  await phone.tapControls(/^Infection likely/);
  await captureScreen('infection-forecast');
  await phone.tapControls('Back', /^Incubating, /);
  await captureScreen('infection');
  await phone.tapControls('Back', /^Confirmed/);
  await captureScreen('infection-confirmed');
});

test('symptom forecast', async ({ phone, captureScreen }) => {
  await phone.openFarm(MAIN_FARM);
  await phone.openUnit('Chapel field');
  await captureScreen('unit-risk-symptom-forecast', { topText: 'Protection' });
});

for (const { farmName, unitName, adviceState, infectionTitles = {} } of SAMPLE_UNITS) {
  test(`advice ${adviceState}`, async ({ phone, captureScreen }) => {
    await phone.openFarm(farmName);
    await phone.openUnit(unitName);
    await captureScreen(`unit-risk-${adviceState}`);
    await phone.tapControls(/^Season timeline,/);
    for (const [stage, title] of Object.entries<RegExp>(infectionTitles)) {
      await phone.getControl(title).first().click();
      await captureScreen(`infection-${stage}`);
      await phone.tapControls('Back');
    }
  });
}
