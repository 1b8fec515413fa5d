import type { User } from '../../api/types';

export const UNIT_SYSTEM_LABELS: Record<User['unitSystem'], string> = { metric: 'Metric', us: 'US' };
