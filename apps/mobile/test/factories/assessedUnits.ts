import { buildHighAssessment, buildRiskSnapshot, buildSprayAdvice } from './riskSnapshot';
import { buildUnit } from './unit';

/** North slope is Low; Top ridge is High and needs a spray. */
export function buildAssessedUnits(computedAt = new Date().toISOString()) {
  return {
    unit: [buildUnit(), buildUnit({ id: 'unit-2', name: 'Top ridge', areaHa: 2 })],
    riskSnapshot: [
      buildRiskSnapshot({ computedAt }),
      buildRiskSnapshot({
        computedAt,
        unitId: 'unit-2',
        assessments: [buildHighAssessment()],
        advice: buildSprayAdvice(),
      }),
    ],
  };
}
