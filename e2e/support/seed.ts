// These values mirror apps/api/dev/seed/samples.py.

const SEED_PASSWORD = 'vineyard-rose';

export const OWNER = { email: 'owner@rowrose.test', password: SEED_PASSWORD };
export const AGRONOMIST = { email: 'agronomist@rowrose.test', password: SEED_PASSWORD };
export const TECHNICIAN = { email: 'technician@rowrose.test', password: SEED_PASSWORD };

export const MAIN_FARM = 'Colle Alto';
export const SECOND_FARM = 'Quinta do Vale';
export const DORMANT_FARM = 'Stony Creek';

/** The main farm lies in the hemisphere that is in season. */
export function getMainFarmTimeZone(now: Date): string {
  const month = now.getUTCMonth() + 1;
  return month >= 4 && month <= 9 ? 'Europe/Rome' : 'America/Sao_Paulo';
}
