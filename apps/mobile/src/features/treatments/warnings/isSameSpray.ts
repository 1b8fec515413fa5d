import { hoursToMilliseconds } from 'date-fns';

const PASS_WINDOW_MS = hoursToMilliseconds(48);

/** Passes within 48 hours of each other add up to one spray of the unit. */
export function isSameSpray(firstAppliedAt: string, secondAppliedAt: string): boolean {
  return Math.abs(Date.parse(firstAppliedAt) - Date.parse(secondAppliedAt)) <= PASS_WINDOW_MS;
}
