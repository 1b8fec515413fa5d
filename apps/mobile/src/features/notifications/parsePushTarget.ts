import { z } from 'zod';

import type { RootStackParamList } from '../../navigation/routes';
import type { NotificationData } from '../../services/NotificationService';

const PUSH_DATA_SCHEMA = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('unit'), unitId: z.string() }),
  z.object({ screen: z.enum(['farmAlerts', 'farmUnits', 'stations']), farmId: z.string() }),
]);

type PushTarget = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Returns the screen that a tapped push opens. Data that this version does not know opens Alerts. */
export function parsePushTarget(notificationData: NotificationData): PushTarget {
  const { data } = PUSH_DATA_SCHEMA.safeParse(notificationData);
  switch (data?.screen) {
    case 'unit':
      return { name: 'UnitDetail', params: { unitId: data.unitId, tab: 'Risk' } };
    case 'farmAlerts':
      return { name: 'FarmHome', params: { farmId: data.farmId, tab: 'Alerts' } };
    case 'farmUnits':
      return { name: 'FarmHome', params: { farmId: data.farmId, tab: 'Units' } };
    case 'stations':
      return { name: 'Stations', params: { farmId: data.farmId } };
    case undefined:
      return { name: 'Alerts', params: undefined };
  }
}
