import { fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import { buildFarm } from '../../../test/factories/farm';
import { buildForecastEvent, buildInfectionEvent } from '../../../test/factories/infectionEvent';
import { buildAdvice, buildRiskSnapshot, COMPUTED_AT } from '../../../test/factories/riskSnapshot';
import { buildUnit } from '../../../test/factories/unit';
import { buildUnitHour, serveUnitHours } from '../../../test/factories/unitHour';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { InfectionEventRecord } from './types';

beforeEach(() => jest.useFakeTimers({ now: new Date(COMPUTED_AT) }));
afterEach(() => jest.useRealTimers());

const ROUTE_PARAMS = { Infection: { eventId: 'event-1' }, SeasonTimeline: { unitId: 'unit-1' } };

async function openScreen(
  routeName: keyof typeof ROUTE_PARAMS,
  infectionEvent: InfectionEventRecord[],
  snapshot = buildRiskSnapshot(),
) {
  const app = await renderApp({
    records: { farm: [buildFarm()], unit: [buildUnit()], riskSnapshot: [snapshot], infectionEvent },
  });
  await app.navigate(routeName, ROUTE_PARAMS[routeName]);
  return app;
}

describe('Infection screen', () => {
  it('follows an infection as readings arrive', async () => {
    const { server, syncNow } = await openScreen('Infection', [buildForecastEvent()]);
    await screen.findByRole('heading', { name: 'Infection likely' });

    server.putRecords({
      infectionEvent: [buildForecastEvent({ stage: 'in_progress', wetnessProgressPct: 70 })],
    });
    await syncNow();

    expect(
      screen.getByLabelText('Current stage: Under way, 70% · Now · Complete around 03:00 tomorrow'),
    ).toBeOnTheScreen();
  });

  it('opens the scouting form for the unit and disease', async () => {
    const { getCurrentRoute } = await openScreen('Infection', [buildInfectionEvent()]);

    await pressButton('Log scouting');

    expect(getCurrentRoute()).toMatchObject({
      name: 'ScoutingForm',
      params: { unitId: 'unit-1', disease: 'downy_mildew' },
    });
  });

  it('respects a running re-entry interval when it asks for a scouting', async () => {
    const advice = buildAdvice({ reEntryUntil: '2027-06-09T15:00:00Z' });
    await openScreen(
      'Infection',
      [buildInfectionEvent({ stage: 'symptoms_due' })],
      buildRiskSnapshot({ advice }),
    );

    expect(await screen.findByText(/Stay out of the vines until 15:00/)).toBeOnTheScreen();
  });

  it('says that an open infection is out of date after 6 hours', async () => {
    await openScreen(
      'Infection',
      [buildInfectionEvent()],
      buildRiskSnapshot({ computedAt: '2027-06-09T00:00:00Z' }),
    );

    expect(await screen.findByText('Last updated 9 h ago')).toBeOnTheScreen();
  });

  it('says so when the event no longer exists', async () => {
    await openScreen('Infection', []);

    expect(await screen.findByText('This infection is gone')).toBeOnTheScreen();
  });
});

describe('Season timeline', () => {
  it('lists an early infection once the whole season is selected', async () => {
    const earlyEvent = buildInfectionEvent({ outcome: 'confirmed', symptomsFrom: '2027-04-20T12:00:00Z' });
    await openScreen('SeasonTimeline', [earlyEvent]);
    await screen.findByText('None known in this period');

    await fireEvent.press(screen.getByText('Season'));

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('draws the stored forecast rain', async () => {
    const { server, syncNow } = await openScreen('SeasonTimeline', []);
    const time = addHours(COMPUTED_AT, 12).toISOString();
    serveUnitHours(server, buildRiskSnapshot(), [buildUnitHour({ time, rainMm: 14, source: 'forecast' })]);

    await syncNow();
    const chart = await screen.findByRole('img', { name: /^Timeline of rain/ });
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300, height: 200 } } });

    expect(chart.queryAll((element) => /^14\smm$/.test(element.props.content))).toHaveLength(1);
  });

  it('lists the infections of the selected disease', async () => {
    await openScreen('SeasonTimeline', [buildInfectionEvent({ disease: 'powdery_mildew' })]);
    await screen.findByText('None known in this period');

    await fireEvent.press(screen.getByRole('radio', { name: 'Powdery mildew' }));

    expect(await screen.findByText('Powdery patches expected 11–12 Jun')).toBeOnTheScreen();
  });
});
