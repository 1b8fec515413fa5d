import type { EntityRecords, Schemas } from '../../api/types';

export type InfectionEvent = Schemas['InfectionEvent'];
export type InfectionEventRecord = EntityRecords['infectionEvent'];
export type InfectionStage = InfectionEvent['stage'];
export type InfectionOutcome = NonNullable<InfectionEvent['outcome']>;
