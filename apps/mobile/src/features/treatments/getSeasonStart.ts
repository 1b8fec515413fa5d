const JULY_MONTH_INDEX = 6;

/** Returns the start of the season that contains `time`: 1 January, or 1 July south of the equator. */
export function getSeasonStart(time: Date, latitude: number): Date {
  const monthIndex = latitude < 0 ? JULY_MONTH_INDEX : 0;
  return new Date(time.getFullYear() - (time.getMonth() < monthIndex ? 1 : 0), monthIndex, 1);
}
