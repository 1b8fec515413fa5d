import { buildRiskSnapshot } from '../../../test/factories/riskSnapshot';
import { buildUnit } from '../../../test/factories/unit';
import { getFarmConditions } from './getFarmConditions';

const NOW = new Date('2027-06-09T09:30:00Z');

it.each([
  [{ relHumidityPct: 55 }, 'clear'],
  [{ relHumidityPct: 85 }, 'cloudy'],
  [{ rainMm: 0.4 }, 'rain'],
  [{ daylight: false }, 'night'],
])('draws the conditions %j as %s', (conditions, expectedSky) => {
  const snapshot = buildRiskSnapshot();
  Object.assign(snapshot.currentConditions, conditions);

  expect(getFarmConditions([{ unit: buildUnit(), snapshot }], NOW).sky).toBe(expectedSky);
});

it('reports no temperature from an outdated snapshot', () => {
  const snapshot = buildRiskSnapshot({ computedAt: '2027-06-08T09:00:00Z' });

  expect(getFarmConditions([{ unit: buildUnit(), snapshot }], NOW)).toMatchObject({
    airTempC: null,
    computedAt: '2027-06-08T09:00:00Z',
  });
});

it.each([
  [[0, 97], true],
  [[0, 13], false],
  [[], false],
])('with the stages %j reports isDormant as %s', (stages, expectedIsDormant) => {
  const units = stages.map((bbchStage) => ({ unit: buildUnit({ bbchStage }), snapshot: null }));

  expect(getFarmConditions(units, NOW).isDormant).toBe(expectedIsDormant);
});

it("prefers the server's estimate to a stage from last season", () => {
  const snapshot = buildRiskSnapshot();
  snapshot.growthStage.bbchStage = 0;

  expect(getFarmConditions([{ unit: buildUnit({ bbchStage: 65 }), snapshot }], NOW).isDormant).toBe(true);
});
