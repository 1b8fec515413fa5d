import { getSeasonStart } from './getSeasonStart';

/** Returns the year in which the season of `isoTime` began. */
export function getSeasonYear(isoTime: string, latitude: number): number {
  return getSeasonStart(new Date(isoTime), latitude).getFullYear();
}
