import { addDays, max, min, subDays } from 'date-fns';

import type { EntityRecords } from '../../api/types';
import { createTimeAxis } from '../../components/charts/axes';
import { createRainSeries } from '../../components/charts/createRainSeries';
import type { ChartData, LaneSpan } from '../../components/charts/types';
import { TONES } from '../../constants/colors';
import { getEpochMs, HOURS_PER_DAY, parseDate } from '../../formatting/dates';
import type { Disease } from '../../formatting/diseases';
import { capitalizeFirstLetter } from '../../formatting/text';
import type { UnitHour } from '../../storage/weatherHours';
import { createProtectionLane } from '../risk/createScoreChart';
import type { SnapshotProps } from '../risk/types';
import { listDailyRain } from './listDailyRain';
import type { InfectionEvent } from './types';

/** Covers the forecast and most incubations that are running. */
const FUTURE_DAYS = 10;

type MonthlySummary = EntityRecords['riskSummary'];

export interface TimelinePeriod {
  start: Date;
  end: Date;
}

/** Returns the first date of the season with known rain, so that the timeline has no empty start. */
export function findFirstKnownDate(
  monthlySummaries: readonly MonthlySummary[],
  seasonStartsOn: string,
): string {
  const knownDates = monthlySummaries
    .flatMap((summary) => summary.days)
    .filter(({ date, rainMm }) => rainMm !== null && date >= seasonStartsOn)
    .map(({ date }) => date);
  return knownDates.sort()[0] ?? seasonStartsOn;
}

/** `pastDays` of null selects the whole season. */
export function getTimelinePeriod(pastDays: number | null, firstDate: string, now: Date): TimelinePeriod {
  const firstDay = parseDate(firstDate);
  return {
    start: pastDays === null ? firstDay : max([firstDay, subDays(now, pastDays)]),
    end: addDays(now, FUTURE_DAYS),
  };
}

/** Returns the events of `disease` that are open, or whose wet period or incubation ended after `start`. */
export function selectTimelineEvents(
  events: readonly InfectionEvent[],
  disease: Disease,
  start: Date,
): InfectionEvent[] {
  return events.filter(
    (event) =>
      event.disease === disease &&
      (!event.outcome || parseDate(event.symptomsFrom ?? event.endedAt) >= start),
  );
}

/** Returns the elapsed part of the interval and its expected part, where each is not empty. */
function splitAtNow(from: string, to: string, now: Date, description: string): LaneSpan[] {
  return [
    { fromX: getEpochMs(from), toX: min([parseDate(to), now]).getTime(), description },
    { fromX: max([parseDate(from), now]).getTime(), toX: getEpochMs(to), description, isForecast: true },
  ].filter(({ fromX, toX }) => fromX < toX);
}

interface TimelineInputs extends SnapshotProps {
  disease: Disease;
  period: TimelinePeriod;
  events: readonly InfectionEvent[];
  monthlySummaries: readonly MonthlySummary[];
  forecastHours: readonly UnitHour[];
}

export function createTimelineChart({
  snapshot,
  context,
  disease,
  period,
  events,
  monthlySummaries,
  forecastHours,
}: TimelineInputs): ChartData {
  const { formatters, now } = context;
  const occurredEvents = events.filter((event) => event.outcome !== 'cancelled');
  const dailyRain = listDailyRain({
    pastDays: monthlySummaries.flatMap((summary) => summary.days),
    computedAt: snapshot.computedAt,
    hours: forecastHours,
    events: occurredEvents,
  });
  const isStopped = (event: InfectionEvent): boolean => event.protected || event.outcome === 'cured';
  const infectingEvents = occurredEvents.filter((event) => !isStopped(event));
  const createWetSpans = (event: InfectionEvent): LaneSpan[] =>
    splitAtNow(event.startedAt, event.endedAt, now, capitalizeFirstLetter(event.strength));

  return {
    xAxis: { ...createTimeAxis({ ...period, ...context }), formatValue: (x) => formatters.formatDay(x, now) },
    bars: createRainSeries(dailyRain, HOURS_PER_DAY, formatters),
    hasLaneTitles: true,
    lanes: [
      { label: 'Infection', color: TONES.high.graphic, spans: infectingEvents.flatMap(createWetSpans) },
      {
        label: 'Incubation',
        color: TONES.medium.graphic,
        spans: infectingEvents.flatMap(({ infectedAt, symptomsFrom }) =>
          symptomsFrom
            ? splitAtNow(infectedAt, symptomsFrom, now, `Until ${formatters.formatMonthDay(symptomsFrom)}`)
            : [],
        ),
      },
      createProtectionLane(snapshot, disease),
      {
        label: 'Stopped by a spray',
        color: TONES.info.solid,
        spans: occurredEvents.filter(isStopped).flatMap(createWetSpans),
      },
    ],
  };
}
