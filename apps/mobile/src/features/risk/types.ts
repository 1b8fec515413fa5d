import type { EntityRecords, Schemas } from '../../api/types';

export type RiskSnapshot = EntityRecords['riskSnapshot'];
export type RiskAssessment = Schemas['RiskAssessment'];
export type RiskDriver = Schemas['RiskDriver'];
export type ScoreSeries = Schemas['ScoreSeries'];
export type SprayAdvice = Schemas['SprayAdvice'];
export type AdviceState = SprayAdvice['state'];
export type AdviceReason = Schemas['AdviceReason'];
export type SprayWindow = Schemas['SprayWindow'];
export type SprayHourStrip = Schemas['SprayHourStrip'];
export type SprayHourCondition = SprayHourStrip['conditions'][number];
export type ProtectionStatus = Schemas['ProtectionStatus'];
export type ProtectionWindow = Schemas['ProtectionWindow'];
export type ProtectionLimit = ProtectionWindow['limit'];
export type SymptomForecast = Schemas['SymptomForecast'];
export type WeatherSource = Schemas['WeatherSource'];
