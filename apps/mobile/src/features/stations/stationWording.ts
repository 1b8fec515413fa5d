import { differenceInMinutes } from 'date-fns';

import type { Tone } from '../../constants/colors';
import { formatAge } from '../../formatting/dates';
import { formatNumber, formatPercent } from '../../formatting/numbers';
import { getForecastWetThresholdPct } from '../weather/getForecastWetThresholdPct';
import type { Station, StationWarning } from './types';

const STALE_AFTER_MINUTES = 120;
const MIN_PAIRED_HOUR_COUNT = 72;

export const OFFLINE_REASON = 'Changing a station needs a connection.';

interface StatusWording {
  label: string;
  tone: Tone;
  /** What the status means for the station's units, and what to do. */
  explanation: string | null;
}

const STATUS_WORDINGS: Record<Station['status'] | 'waiting', StatusWording> = {
  online: { label: 'Online', tone: 'low', explanation: null },
  stale: {
    label: 'Stale',
    tone: 'medium',
    explanation: 'No reading for over 2 hours. Its units use the forecast until it reports again.',
  },
  offline: {
    label: 'Offline',
    tone: 'high',
    explanation:
      'No reading for over 24 hours, so its units use the forecast. Check its power and connection.',
  },
  waiting: {
    label: 'Waiting',
    tone: 'unknown',
    explanation: 'No reading has arrived yet. Its units use the forecast until one does.',
  },
};

export function describeStatus({ status, lastReadingAt }: Station, now: Date): StatusWording {
  if (lastReadingAt === null) return STATUS_WORDINGS.waiting;
  // The server's status ages while the phone is offline, and outdated data is never shown green.
  const isOutdated = status === 'online' && differenceInMinutes(now, lastReadingAt) > STALE_AFTER_MINUTES;
  return STATUS_WORDINGS[isOutdated ? 'stale' : status];
}

export function describeLastReading({ lastReadingAt }: Station, now: Date): string {
  return lastReadingAt ? `Last reading ${formatAge(lastReadingAt, now)}` : 'No reading yet';
}

export function describeCalibration({
  humidityBiasPct,
  pairedHourCount,
}: Station['calibrations'][number]): string {
  if (humidityBiasPct === null) {
    return `Still learning: ${pairedHourCount} of ${MIN_PAIRED_HOUR_COUNT} hours compared.`;
  }
  const points = formatNumber(Math.abs(humidityBiasPct), 1);
  const comparison =
    points === '0'
      ? 'Station and forecast agree.'
      : `The station reads ${points} ${points === '1' ? 'point' : 'points'} ${humidityBiasPct > 0 ? 'more' : 'less'} humid.`;
  return `${comparison} Forecast hours count as wet from ${formatPercent(getForecastWetThresholdPct(humidityBiasPct))}.`;
}

export const WARNING_WORDINGS: Record<StationWarning, { title: string; message: string }> = {
  outdoor_sensor_lost: {
    title: 'Outdoor sensor lost',
    message:
      'The console is connected but hears nothing from outside. Check the sensor’s batteries and range.',
  },
  wrong_clock: {
    title: 'Station clock is wrong',
    message: 'Readings with an impossible time were left out. Set the station’s clock and time zone.',
  },
  gauge_blocked: {
    title: 'Rain gauge may be blocked',
    message:
      'It stayed at zero through forecast rain in saturated air. Clear the funnel. Until then, infections use the forecast’s rain.',
  },
  rain_missing: {
    title: 'No rain data',
    message: 'The station sends no rain, so its units use the forecast’s rain.',
  },
  impossible_temperature: {
    title: 'Faulty temperature',
    message: 'An impossible temperature was left out in the last 24 hours. Check the sensor.',
  },
  impossible_humidity: {
    title: 'Faulty humidity',
    message: 'An impossible humidity was left out in the last 24 hours. Check the sensor.',
  },
  impossible_rain: {
    title: 'Faulty rain value',
    message: 'An impossible amount of rain was left out in the last 24 hours. Check the gauge.',
  },
  impossible_leaf_wetness: {
    title: 'Faulty leaf wetness',
    message:
      'An impossible value was left out in the last 24 hours. Check the sensor and its scale in the station’s settings.',
  },
};
