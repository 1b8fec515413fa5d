import { formatAge } from '../../../formatting/dates';
import { isOutdated } from '../displayLevel';
import type { RiskSnapshot } from '../types';

/** "Station · 4 min ago": what feeds the score, and how old that data is. */
export function formatSourceLabel(snapshot: RiskSnapshot, now: Date): string {
  if (isOutdated(snapshot, now)) return `Updated ${formatAge(snapshot.computedAt, now)}`;
  const { source, lastReadingAt, forecastFetchedAt } = snapshot.weather;
  if (source === 'station' && lastReadingAt) return `Station · ${formatAge(lastReadingAt, now)}`;
  return forecastFetchedAt ? `Forecast · ${formatAge(forecastFetchedAt, now)}` : 'No weather data yet';
}
