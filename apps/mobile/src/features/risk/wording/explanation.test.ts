import { buildRiskSnapshot, buildWordingContext } from '../../../../test/factories/riskSnapshot';
import { ENGINE_THRESHOLDS } from '../../../api/generated/engineThresholds';
import { listAdviceRules } from './explanation';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['minActionableRainMm', 4, /at least 4\smm of rain/],
  ['activeSymptomDays', 14, /Dew counts for 14 days/],
  ['minCoveredAreaPct', 75, /must cover 75% of the unit/],
  ['powderyMildew', { ...ENGINE_THRESHOLDS.powderyMildew, actionableIndex: 50 }, /at an index of 50/],
  ['sprayWindow', { ...ENGINE_THRESHOLDS.sprayWindow, dryingHours: 1 }, /1 dry hour afterwards/],
])('follows a change of the engine’s %s', (name, threshold, expectedText) => {
  jest.replaceProperty<Record<string, unknown>, string>(ENGINE_THRESHOLDS, name, threshold);

  const rules = listAdviceRules(buildRiskSnapshot(), buildWordingContext().formatters);

  expect(rules.map(({ value }) => value).join(' ')).toMatch(expectedText);
});
