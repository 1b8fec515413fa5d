import type { components } from './generated/schema';

export type Schemas = components['schemas'];

/** Maps each entity name of the change feed to its record type. */
export type EntityRecords = {
  [Change in Schemas['Change'] as Change['entity']]: NonNullable<Change['record']>;
};
export type EntityName = keyof EntityRecords;

export type User = EntityRecords['user'];
export type Farm = EntityRecords['farm'];
export type Membership = EntityRecords['membership'];
export type Role = Membership['role'];
export type Invitation = EntityRecords['invitation'];
export type VineyardUnit = EntityRecords['unit'];
export type Treatment = EntityRecords['treatment'];
export type Scouting = EntityRecords['scouting'];
export type Scan = EntityRecords['scan'];

export type SessionCredentials = Schemas['Session'];
