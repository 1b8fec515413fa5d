import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFormatters } from '../../formatting/createFormatters';
import { useSettingsStore } from '../../stores/useSettingsStore';
import { UiProvider } from '../UiProvider';
import { createRainSeries } from './createRainSeries';
import { WeatherChart } from './WeatherChart';

const SAMPLES = [
  { time: '2027-06-09T09:00:00Z', airTempC: 10, relHumidityPct: 60, rainMm: 1 },
  { time: '2027-06-09T10:00:00Z', airTempC: 15, relHumidityPct: 70, rainMm: 0 },
  { time: '2027-06-09T11:00:00Z', airTempC: null, relHumidityPct: 95, rainMm: 4 },
  { time: '2027-06-09T12:00:00Z', airTempC: 20, relHumidityPct: 90, rainMm: 7.7 },
];

// The chart library does not clear its timers on unmount.
jest.useFakeTimers();

async function renderChart(unitSystem: 'metric' | 'us') {
  useSettingsStore.setState({ unitSystem });
  const start = new Date('2027-06-09T09:00:00Z');
  await render(
    <UiProvider>
      <WeatherChart samples={SAMPLES} start={start} end={new Date('2027-06-09T12:00:00Z')} now={start} />
    </UiProvider>,
  );
}

it('summarises the weather for screen readers in the user’s units', async () => {
  await renderChart('us');

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Weather chart. Temperature from 50 °F to 68 °F. Humidity from 60% to 95%. Total rain 0.5 in.',
  );
});

it('draws the humidity line across the plot once its width is known', async () => {
  await renderChart('metric');

  await fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 372, height: 200 } },
  });

  const paths = screen.container.queryAll((element) => element.type === 'RNSVGPath');
  expect(paths.map((path) => path.props.d.trim())).toContain('M0 82 L100 64 L200 19 L300 28');
});

it('labels the heaviest rain with its total and duration', () => {
  expect(createRainSeries(SAMPLES, 1, createFormatters('metric')).peakLabel).toBe('12 mm over 2 h');
});
