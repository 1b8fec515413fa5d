import { screen } from '@testing-library/react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildRiskSnapshot, buildSprayAdvice, COMPUTED_AT } from '../../../test/factories/riskSnapshot';
import { buildUnit } from '../../../test/factories/unit';
import { buildUser } from '../../../test/factories/user';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date(COMPUTED_AT) }));
afterEach(() => jest.useRealTimers());

async function openExplanation(user = buildUser()) {
  const riskSnapshot = [buildRiskSnapshot({ advice: buildSprayAdvice() })];
  const app = await renderApp({ user, records: { farm: [buildFarm()], unit: [buildUnit()], riskSnapshot } });
  await app.navigate('UnitDetail', { unitId: 'unit-1' });
  await pressButton('Why?');
  return app;
}

it('says that the label and local rules come first', async () => {
  await openExplanation();

  expect(await screen.findByText('The label and local rules come first')).toBeOnTheScreen();
});

it('shows the inputs behind the advice and their source', async () => {
  await openExplanation();

  expect(await screen.findByText('14 mm of rain, leaves wet 11 h at 18 °C')).toBeOnTheScreen();
  expect(screen.getByText('Forecast (no station linked)')).toBeOnTheScreen();
});

it('states the thresholds in the user’s units', async () => {
  await openExplanation(buildUser({ unitSystem: 'us' }));

  expect(await screen.findByText(/wind up to 12 mph, at most 82 °F/)).toBeOnTheScreen();
});

it('opens the infection behind the advice', async () => {
  const { getCurrentRoute } = await openExplanation();

  await pressButton('Follow this infection');

  expect(getCurrentRoute()).toMatchObject({ name: 'Infection', params: { eventId: 'event-1' } });
});
