import type { InfectionEventRecord } from '../../src/features/infections/types';

/** An unprotected downy mildew infection, 60 % incubated and past its curative window. */
export function buildInfectionEvent(overrides: Partial<InfectionEventRecord> = {}): InfectionEventRecord {
  return {
    id: 'event-1',
    unitId: 'unit-1',
    farmId: 'farm-1',
    disease: 'downy_mildew',
    stage: 'incubating',
    outcome: null,
    strength: 'moderate',
    paths: ['rain_splash'],
    actionable: true,
    actionability: 'actionable',
    protected: false,
    predatesUnit: false,
    firstWarnedAt: '2027-06-04T07:00:00Z',
    startedAt: '2027-06-05T01:00:00Z',
    infectedAt: '2027-06-05T04:00:00Z',
    endedAt: '2027-06-05T12:00:00Z',
    wetnessProgressPct: 100,
    rainMm: 18,
    wetHours: 11,
    meanTempC: 18,
    degreeHours: 198,
    bbchStage: 63,
    incubationPct: 60,
    symptomsFrom: '2027-06-11T12:00:00Z',
    symptomsTo: '2027-06-12T20:00:00Z',
    sporulationAt: null,
    curativeDeadline: '2027-06-07T04:00:00Z',
    outcomeAt: null,
    wetnessEstimated: false,
    rainSubstituted: false,
    ...overrides,
  };
}

/** The same infection, expected in 14 mm of rain from 22:00 on the day of the snapshot. */
export function buildForecastEvent(overrides: Partial<InfectionEventRecord> = {}): InfectionEventRecord {
  return buildInfectionEvent({
    stage: 'forecast',
    firstWarnedAt: '2027-06-08T07:00:00Z',
    startedAt: '2027-06-09T22:00:00Z',
    infectedAt: '2027-06-10T03:00:00Z',
    endedAt: '2027-06-10T09:00:00Z',
    wetnessProgressPct: 0,
    rainMm: 14,
    incubationPct: 0,
    symptomsFrom: '2027-06-16T12:00:00Z',
    symptomsTo: '2027-06-18T12:00:00Z',
    curativeDeadline: '2027-06-12T03:00:00Z',
    ...overrides,
  });
}
