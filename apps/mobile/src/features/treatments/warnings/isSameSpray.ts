import { differenceInMinutes } from 'date-fns';

const PASS_WINDOW_MINUTES = 48 * 60;

/** Passes within 48 hours of each other add up to one spray of the unit. */
export function isSameSpray(firstAppliedAt: string, secondAppliedAt: string): boolean {
  return Math.abs(differenceInMinutes(firstAppliedAt, secondAppliedAt)) <= PASS_WINDOW_MINUTES;
}
