import { fireEvent, screen } from '@testing-library/react-native';

import type { RecordSet } from '../../../test/createFakeServer';
import { buildFarm } from '../../../test/factories/farm';
import { buildForecastEvent, buildInfectionEvent } from '../../../test/factories/infectionEvent';
import {
  buildAdvice,
  buildAdviceReason,
  buildAssessment,
  buildHighAssessment,
  buildRiskSnapshot,
  buildSprayAdvice,
  COMPUTED_AT,
} from '../../../test/factories/riskSnapshot';
import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { buildUnitHour, serveUnitHours } from '../../../test/factories/unitHour';
import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { TONES } from '../../constants/colors';
import { RiskTab } from './RiskTab';
import type { RiskSnapshot } from './types';

beforeEach(() => jest.useFakeTimers({ now: new Date(COMPUTED_AT) }));
afterEach(() => jest.useRealTimers());

function renderRiskTab(snapshotOverrides: Partial<RiskSnapshot> = {}, records: RecordSet = {}) {
  return renderWithProviders(<RiskTab unitId="unit-1" />, {
    records: {
      farm: [buildFarm()],
      unit: [buildUnit()],
      riskSnapshot: [buildRiskSnapshot(snapshotOverrides)],
      ...records,
    },
  });
}

describe('advice', () => {
  it('leads with the deadline, its reason and the best window', async () => {
    await renderRiskTab({ advice: buildSprayAdvice() });

    expect(await screen.findByRole('heading', { name: 'Spray before 19:00' })).toBeOnTheScreen();
    expect(
      screen.getByText(
        'Downy mildew is likely to infect tonight, with 14 mm of rain. The last spray ran out 5 days ago.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('Best window 16:00–19:00')).toBeOnTheScreen();
  });

  it('opens the treatment form for the advised disease', async () => {
    const { navigationActions } = await renderRiskTab({ advice: buildSprayAdvice() });

    await pressButton('Log treatment');

    expect(navigationActions).toMatchObject([
      {
        payload: {
          name: 'TreatmentForm',
          params: { farmId: 'farm-1', unitId: 'unit-1', targetDisease: 'downy_mildew' },
        },
      },
    ]);
  });

  it('offers a scouting and no spray for an elevated symptom forecast', async () => {
    const reasons = [buildAdviceReason('symptom_forecast_elevated', { percent: 24 })];
    await renderRiskTab({ advice: buildAdvice({ state: 'scouting_due', reasons }) });

    expect(await screen.findByRole('button', { name: 'Log scouting' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log treatment' })).toBeNull();
  });

  it('updates while the tab is open', async () => {
    const { server, syncNow } = await renderRiskTab();
    await screen.findByText('No spray needed');

    server.putRecords({ riskSnapshot: [buildRiskSnapshot({ advice: buildSprayAdvice() })] });
    await syncNow();

    expect(screen.getByText('Spray before 19:00')).toBeOnTheScreen();
  });

  it('says that it ignores an unsent treatment until that is synced', async () => {
    const { setOnline, saveRecords, syncNow } = await renderRiskTab({ advice: buildSprayAdvice() });
    await screen.findByText('Spray before 19:00');
    await setOnline(false);

    await saveRecords('treatment', [buildTreatment()]);
    expect(await screen.findByText('Advice updates when you are back online')).toBeOnTheScreen();

    await setOnline(true);
    await syncNow();
    expect(screen.queryByText(/ is logged$/)).toBeNull();
  });
});

describe('score', () => {
  it('lists each driver with its points', async () => {
    await renderRiskTab({ assessments: [buildHighAssessment()] });

    expect(await screen.findByLabelText('Downy mildew risk: 72 of 100, High')).toBeOnTheScreen();
    expect(screen.getByText('Wet for 3.5 h').parent).toHaveTextContent('Wet for 3.5 h+7');
  });

  it('names the station as its source, with the age of the last reading', async () => {
    const { weather } = buildRiskSnapshot();
    await renderRiskTab({
      weather: { ...weather, source: 'station', lastReadingAt: '2027-06-09T08:56:00Z' },
    });

    expect(await screen.findByText('Station · 4 min ago')).toBeOnTheScreen();
  });

  it('switches the gauge and the chart with the disease chips', async () => {
    await renderRiskTab();

    await fireEvent.press(await screen.findByRole('radio', { name: 'Black rot, Low' }));

    expect(screen.getByLabelText('Black rot risk: 0 of 100, Low')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Black rot score chart/)).toBeOnTheScreen();
  });

  it('shows "Not enough data" in place of Low', async () => {
    await renderRiskTab({ assessments: [buildAssessment({ enoughData: false })] });

    expect(await screen.findByText('Not enough data')).toHaveStyle({ color: TONES.unknown.text });
    expect(screen.queryByText('Low')).toBeNull();
  });

  it('is grey and shows its age when it is older than 6 hours', async () => {
    await renderRiskTab({ computedAt: '2027-06-09T00:00:00Z' });

    expect(await screen.findByText('Updated 9 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Low')).toHaveStyle({ color: TONES.unknown.text });
    expect(screen.getByText('No spray needed')).toHaveStyle({ color: TONES.unknown.text });
  });

  it('waits for the first assessment of a new unit', async () => {
    await renderRiskTab({}, { riskSnapshot: [] });

    expect(await screen.findByText('Getting the weather')).toBeOnTheScreen();
  });
});

describe('infections', () => {
  it('lists open events, threats first', async () => {
    const infectionEvent = [
      buildForecastEvent({ id: 'event-2', actionable: false }),
      buildInfectionEvent(),
      buildInfectionEvent({ id: 'event-3', outcome: 'cured' }),
    ];
    await renderRiskTab({}, { infectionEvent });

    const rows = await screen.findAllByRole('button', { name: /Downy mildew ·/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName(
      'Incubating, 60%. Downy mildew · moderate · 5 Jun. Oil spots expected 11–12 Jun',
    );
  });

  it('lists the events of the selected disease first', async () => {
    const infectionEvent = [
      buildForecastEvent({ id: 'event-2', disease: 'powdery_mildew' }),
      buildInfectionEvent(),
    ];
    await renderRiskTab({}, { infectionEvent });

    const rows = await screen.findAllByRole('button', { name: /mildew ·/ });
    expect(rows[0]).toHaveAccessibleName(/Downy mildew/);
  });

  it('asks for earlier sprays when an infection predates the unit', async () => {
    await renderRiskTab({}, { infectionEvent: [buildInfectionEvent({ predatesUnit: true })] });

    expect(await screen.findByRole('button', { name: 'Log an earlier spray' })).toBeOnTheScreen();
  });
});

it('shows the symptom forecast with its reasons', async () => {
  const reasons = [{ code: 'rainy_weather', value: 50, windowDays: 28 } as const];
  await renderRiskTab({
    symptomForecast: { probability: 0.24, level: 'elevated', model: 'weather_only', reasons },
  });

  expect(await screen.findByText('Elevated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Raises the chance: 50 mm of rain in the last 28 days')).toBeOnTheScreen();
});

it('links the 48-hour forecast to its provider', async () => {
  const { server, services, syncNow } = await renderRiskTab({}, { riskSnapshot: [] });
  const snapshot = buildRiskSnapshot();
  const times = ['2027-06-09T10:00:00Z', '2027-06-09T11:00:00Z'];
  serveUnitHours(
    server,
    snapshot,
    times.map((time) => buildUnitHour({ time, source: 'forecast' })),
  );
  server.putRecords({ riskSnapshot: [snapshot] });
  await syncNow();

  await fireEvent.press(await screen.findByRole('link', { name: /Weather data by Open-Meteo.com/ }));

  expect(services.linking.openedUrls).toEqual(['https://open-meteo.com/']);
});
