const JULY_MONTH_INDEX = 6;

/** Returns the year in which the season of `isoTime` began: on 1 January, or 1 July south of the equator. */
export function getSeasonYear(isoTime: string, latitude: number): number {
  const time = new Date(isoTime);
  return latitude < 0 && time.getMonth() < JULY_MONTH_INDEX ? time.getFullYear() - 1 : time.getFullYear();
}
