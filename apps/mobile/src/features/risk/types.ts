import type { EntityRecords, Schemas } from '../../api/types';
import type { WordingContext } from '../../formatting/timePhrases';

export type RiskSnapshot = EntityRecords['riskSnapshot'];
export type RiskAssessment = Schemas['RiskAssessment'];
export type RiskDriver = Schemas['RiskDriver'];
export type ScoreSeries = Schemas['ScoreSeries'];
export type SprayAdvice = Schemas['SprayAdvice'];
export type AdviceState = SprayAdvice['state'];
export type AdviceReason = Schemas['AdviceReason'];
export type SprayHourCondition = Schemas['SprayHourStrip']['conditions'][number];
export type ProtectionStatus = Schemas['ProtectionStatus'];
export type ProtectionWindow = Schemas['ProtectionWindow'];
export type ProtectionLimit = ProtectionWindow['limit'];
export type SymptomForecast = Schemas['SymptomForecast'];

export interface SnapshotProps {
  snapshot: RiskSnapshot;
  context: WordingContext;
}

export interface AssessmentProps extends SnapshotProps {
  /** The assessment of the selected disease. */
  assessment: RiskAssessment;
}
