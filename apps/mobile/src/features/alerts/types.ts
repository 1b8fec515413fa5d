import type { EntityRecords } from '../../api/types';

export type Alert = EntityRecords['alert'];
export type AlertCause = Alert['cause'];

export interface AlertListItem {
  alert: Alert;
  unitName: string;
  farmName: string;
}
