import type { InfectionEvent, InfectionStage } from './types';

const STAGE_URGENCY_RANKS: Record<InfectionStage, number> = {
  in_progress: 0,
  forecast: 1,
  symptoms_due: 2,
  incubating: 3,
  sporulating: 4,
};

/** An actionable infection of unprotected vines. */
export function isThreat(event: InfectionEvent): boolean {
  return event.actionable && !event.protected;
}

/** Returns the events without an outcome, most urgent first. */
export function selectOpenEvents(events: readonly InfectionEvent[]): InfectionEvent[] {
  return events
    .filter((event) => event.outcome === null)
    .sort(
      (first, second) =>
        Number(isThreat(second)) - Number(isThreat(first)) ||
        STAGE_URGENCY_RANKS[first.stage] - STAGE_URGENCY_RANKS[second.stage] ||
        Date.parse(first.startedAt) - Date.parse(second.startedAt),
    );
}
