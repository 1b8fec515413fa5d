import type {
  AdviceReason,
  ProtectionStatus,
  ProtectionWindow,
  RiskAssessment,
  RiskSnapshot,
  SprayAdvice,
  SprayHourCondition,
} from '../../src/features/risk/types';
import { createFormatters } from '../../src/formatting/createFormatters';
import { DISEASES } from '../../src/formatting/diseases';
import type { UnitSystem } from '../../src/formatting/quantities';
import type { WordingContext } from '../../src/formatting/timePhrases';

/** Wednesday morning. The risk, infection and alert factories describe this moment. */
export const COMPUTED_AT = '2027-06-09T09:00:00Z';

export function buildWordingContext(now = COMPUTED_AT, unitSystem: UnitSystem = 'metric'): WordingContext {
  return { now: new Date(now), formatters: createFormatters(unitSystem) };
}

export function buildAssessment(overrides: Partial<RiskAssessment> = {}): RiskAssessment {
  return {
    id: 'assessment-1',
    unitId: 'unit-1',
    disease: 'downy_mildew',
    computedAt: COMPUTED_AT,
    score: 0,
    level: 'low',
    primaryInfection: false,
    drivers: [],
    driverDetails: [],
    protected: false,
    enoughData: true,
    susceptible: true,
    monitored: true,
    mediumFromScore: 35,
    highFromScore: 65,
    ...overrides,
  };
}

export function buildHighAssessment(overrides: Partial<RiskAssessment> = {}): RiskAssessment {
  return buildAssessment({
    score: 72,
    level: 'high',
    primaryInfection: true,
    drivers: ['primary_infection', 'mild_temperature', 'symptoms_seen', 'wet_hours'],
    driverDetails: [
      { code: 'primary_infection', points: 40, value: 12, meanTempC: 19 },
      { code: 'mild_temperature', points: 15, value: 19, meanTempC: null },
      { code: 'symptoms_seen', points: 10, value: 2, meanTempC: null },
      { code: 'wet_hours', points: 7, value: 3.5, meanTempC: null },
    ],
    ...overrides,
  });
}

export function buildAdviceReason(
  code: AdviceReason['code'],
  overrides: Partial<AdviceReason> = {},
): AdviceReason {
  return {
    code,
    disease: 'downy_mildew',
    eventId: null,
    time: null,
    endTime: null,
    rainMm: null,
    wetHours: null,
    meanTempC: null,
    percent: null,
    score: null,
    limit: null,
    newLeaves: null,
    bbchStage: null,
    ...overrides,
  };
}

export function buildAdvice(overrides: Partial<SprayAdvice> = {}): SprayAdvice {
  return {
    state: 'no_action',
    diseases: ['downy_mildew'],
    reasons: [
      buildAdviceReason('no_infection_forecast', { disease: null, time: '2027-06-14T09:00:00Z', rainMm: 0 }),
    ],
    eventId: null,
    deadline: null,
    bestWindow: null,
    hourStrip: null,
    productClass: null,
    protectedUntil: null,
    protectionLimit: null,
    lookAgainAt: null,
    missingData: [],
    reEntryUntil: null,
    ...overrides,
  };
}

const repeatCondition = (condition: SprayHourCondition, hourCount: number) =>
  Array<SprayHourCondition>(hourCount).fill(condition);

/** A preventive spray from 16:00 to 19:00, before rain at 22:00. */
export function buildSprayAdvice(overrides: Partial<SprayAdvice> = {}): SprayAdvice {
  return buildAdvice({
    state: 'spray_preventive',
    reasons: [
      buildAdviceReason('infection_forecast', {
        eventId: 'event-1',
        time: '2027-06-09T22:00:00Z',
        endTime: '2027-06-10T09:00:00Z',
        rainMm: 14,
        wetHours: 11,
        meanTempC: 18,
      }),
      buildAdviceReason('protection_ended', { limit: 'time', time: '2027-06-04T08:00:00Z' }),
    ],
    eventId: 'event-1',
    deadline: '2027-06-09T22:00:00Z',
    bestWindow: {
      startsAt: '2027-06-09T16:00:00Z',
      endsAt: '2027-06-09T19:00:00Z',
      maxWindSpeedKmh: 7,
      maxTempC: 24,
    },
    hourStrip: {
      startsAt: COMPUTED_AT,
      conditions: [
        ...repeatCondition('good', 2),
        ...repeatCondition('windy', 5),
        ...repeatCondition('good', 3),
        ...repeatCondition('dark', 3),
        ...repeatCondition('rain', 9),
        ...repeatCondition('good', 2),
      ],
    },
    productClass: 'protectant',
    ...overrides,
  });
}

export function buildUntreatedStatus(overrides: Partial<ProtectionStatus> = {}): ProtectionStatus {
  return {
    disease: 'downy_mildew',
    state: 'untreated',
    window: null,
    daysLeft: null,
    rainSinceMm: null,
    rainLimitMm: null,
    rainLeftMm: null,
    newLeaves: null,
    newLeafLimit: null,
    newLeavesLeft: null,
    coveredAreaPct: null,
    ...overrides,
  };
}

export function buildProtectionWindow(overrides: Partial<ProtectionWindow> = {}): ProtectionWindow {
  return {
    disease: 'downy_mildew',
    treatmentId: 'treatment-1',
    startsAt: '2027-06-05T09:00:00Z',
    endsAt: '2027-06-15T09:00:00Z',
    nominalEndsAt: '2027-06-15T09:00:00Z',
    limit: 'time',
    ...overrides,
  };
}

export function buildProtectedStatus(overrides: Partial<ProtectionStatus> = {}): ProtectionStatus {
  return buildUntreatedStatus({
    state: 'effective',
    window: buildProtectionWindow(),
    daysLeft: 6,
    rainSinceMm: 5,
    rainLimitMm: 20,
    rainLeftMm: 15,
    newLeaves: 1.5,
    newLeafLimit: 3,
    newLeavesLeft: 1.5,
    coveredAreaPct: 100,
    ...overrides,
  });
}

/** A quiet unit at flowering. Pass `computedAt` if the test's clock is not `COMPUTED_AT`. */
export function buildRiskSnapshot(overrides: Partial<RiskSnapshot> = {}): RiskSnapshot {
  const { unitId = 'unit-1', computedAt = COMPUTED_AT } = overrides;
  return {
    id: unitId,
    unitId,
    farmId: 'farm-1',
    computedAt,
    assessments: DISEASES.map((disease, index) =>
      buildAssessment({ disease, unitId, computedAt, monitored: index < 2 }),
    ),
    scoreSeries: DISEASES.map((disease) => ({
      disease,
      firstTime: '2027-06-02T09:00:00Z',
      currentIndex: 168,
      scores: Array(217).fill(0),
    })),
    protection: DISEASES.map((disease) => buildUntreatedStatus({ disease })),
    protectionWindows: [],
    advice: buildAdvice(),
    growthStage: {
      bbchStage: 65,
      estimated: false,
      observedAt: '2027-06-07T08:00:00Z',
      shootLengthCm: 60,
      susceptible: true,
    },
    oosporeMaturity: null,
    symptomForecast: null,
    currentConditions: {
      airTempC: 19,
      relHumidityPct: 70,
      rainMm: 0,
      windSpeedKmh: 7,
      leavesWet: false,
      daylight: true,
    },
    seasonStartsOn: '2027-01-01',
    weatherSourceKey: 'source-1',
    weather: {
      source: 'forecast',
      stationId: null,
      lastReadingAt: null,
      forecastFetchedAt: '2027-06-09T08:40:00Z',
      humidityBiasPct: null,
      pairedHourCount: 0,
      isGaugeBlocked: false,
    },
    ...overrides,
  };
}
