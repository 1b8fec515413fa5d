import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Disease, DiseaseTarget } from '../formatting/diseases';

export type FarmTab = 'Units' | 'Alerts' | 'Log';

export type UnitTab = 'Risk' | 'Data' | 'Log' | 'Info';

export type RootStackParamList = {
  FarmList: undefined;
  FarmForm: { farmId?: string };
  FarmHome: { farmId: string; tab?: FarmTab };
  UnitForm: { farmId: string; unitId?: string };
  UnitDetail: { unitId: string; tab?: UnitTab };
  TreatmentForm: { farmId: string; unitId?: string; treatmentId?: string; targetDisease?: DiseaseTarget };
  TreatmentDetail: { treatmentId: string };
  ScoutingForm: { farmId: string; unitId?: string; scoutingId?: string; disease?: DiseaseTarget };
  ScoutingDetail: { scoutingId: string };
  Infection: { eventId: string };
  SeasonTimeline: { unitId: string; disease?: Disease };
  AdviceExplanation: { unitId: string };
  Alerts: undefined;
  Stations: { farmId: string };
  StationLink: { farmId: string; unitId?: string };
  StationDetail: { stationId: string };
  StationSettings: { stationId: string };
  StationImport: { stationId: string };
  ScanImport: { farmId: string; unitId?: string };
  Report: { farmId: string; unitId?: string };
  Assistant: { farmId: string; unitId?: string };
  ArticleList: undefined;
  Article: { articleId: string };
  InviteMember: { farmId: string };
  Settings: undefined;
  EditName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Credits: undefined;
  SyncStatus: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
