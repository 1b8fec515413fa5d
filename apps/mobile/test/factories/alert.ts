import type { Alert, AlertCause } from '../../src/features/alerts/types';
import { buildHighAssessment, buildUntreatedStatus } from './riskSnapshot';

export function buildAlertCause(overrides: Partial<AlertCause> = {}): AlertCause {
  return {
    code: 'score_unprotected',
    score: 72,
    scoreLevel: 'high',
    drivers: buildHighAssessment().driverDetails,
    event: null,
    protection: buildUntreatedStatus(),
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: 'alert-1',
    unitId: 'unit-1',
    farmId: 'farm-1',
    disease: 'downy_mildew',
    level: 'high',
    status: 'open',
    cause: buildAlertCause(),
    riskAssessmentId: 'assessment-1',
    createdAt: '2027-06-09T08:52:00Z',
    updatedAt: '2027-06-09T08:52:00Z',
    causeChangedAt: '2027-06-09T08:52:00Z',
    resolvedAt: null,
    ...overrides,
  };
}
