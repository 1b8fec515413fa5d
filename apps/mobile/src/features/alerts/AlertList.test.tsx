import { screen, within } from '@testing-library/react-native';

import type { RecordSet } from '../../../test/createFakeServer';
import { buildAlert, buildAlertCause } from '../../../test/factories/alert';
import { buildFarm } from '../../../test/factories/farm';
import {
  buildHighAssessment,
  buildProtectedStatus,
  buildProtectionWindow,
  buildRiskSnapshot,
  COMPUTED_AT,
} from '../../../test/factories/riskSnapshot';
import { buildUnit } from '../../../test/factories/unit';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { AppText } from '../../components/AppText';
import { AlertList } from './AlertList';
import { useOpenAlertCount } from './useOpenAlertCount';

beforeEach(() => jest.useFakeTimers({ now: new Date(COMPUTED_AT) }));
afterEach(() => jest.useRealTimers());

const FARM_RECORDS: RecordSet = {
  farm: [buildFarm(), buildFarm({ id: 'farm-2', name: 'Stony Creek' })],
  unit: [buildUnit(), buildUnit({ id: 'unit-2', farmId: 'farm-2', name: 'Home block' })],
};
const OTHER_FARM_ALERT = buildAlert({ id: 'alert-2', farmId: 'farm-2', unitId: 'unit-2' });

function CountedAlertList({ farmId }: { farmId?: string }) {
  return (
    <>
      <AppText testID="open-count">{useOpenAlertCount(farmId)}</AppText>
      <AlertList farmId={farmId} />
    </>
  );
}

function renderFarmAlerts(alert: RecordSet['alert'], isOnline = true) {
  return renderWithProviders(<CountedAlertList farmId="farm-1" />, {
    records: { ...FARM_RECORDS, alert },
    isOnline,
  });
}

it('acceptance 5: a High assessment shows one open alert, and a second one updates it without a duplicate', async () => {
  const { server, syncNow } = await renderFarmAlerts([]);
  await screen.findByText('No open alerts');

  server.putRecords({ alert: [buildAlert()] });
  await syncNow();
  expect(await screen.findByTestId('alert-card')).toHaveTextContent(
    /North slope.*High.*Downy mildew · 8 min ago.*Score 72/,
  );

  server.putRecords({
    alert: [buildAlert({ riskAssessmentId: 'assessment-2', cause: buildAlertCause({ score: 80 }) })],
  });
  await syncNow();
  expect(screen.getByTestId('alert-card')).toHaveTextContent(/Score 80/);
  expect(screen.getByTestId('open-count')).toHaveTextContent('1');
});

it('acceptance 6: High risk after today’s treatment is shown as Medium, and the unit as protected', async () => {
  const endsAt = '2027-06-19T07:00:00Z';
  const protection = buildProtectedStatus({
    window: buildProtectionWindow({ startsAt: '2027-06-09T07:00:00Z', endsAt, nominalEndsAt: endsAt }),
  });
  const { navigate } = await renderApp({
    records: {
      ...FARM_RECORDS,
      alert: [
        buildAlert({ level: 'medium', cause: buildAlertCause({ code: 'score_protected', protection }) }),
      ],
      riskSnapshot: [
        buildRiskSnapshot({
          assessments: [buildHighAssessment({ protected: true })],
          protection: [protection],
        }),
      ],
    },
  });
  await navigate('Alerts');

  expect(within(await screen.findByTestId('alert-card')).getByText('Medium')).toBeOnTheScreen();

  await pressButton('Open unit');
  expect(await screen.findByTestId('protection-card')).toHaveTextContent(/Protected until Sat 19 Jun/);
  expect(screen.getByLabelText('Downy mildew risk: 72 of 100, High')).toBeOnTheScreen();
});

it('acknowledges offline with haptic feedback, and sends the change once online', async () => {
  const { server, services, setOnline, syncNow } = await renderFarmAlerts([buildAlert()], false);

  await pressButton('Acknowledge');

  expect(await screen.findByText('No open alerts')).toBeOnTheScreen();
  expect(services.haptics.playedFeedback).toEqual(['success']);
  await setOnline(true);
  await syncNow();
  expect(server.getRecords('alert')).toMatchObject([{ status: 'acknowledged' }]);
});

it('keeps past alerts reachable without counting them', async () => {
  await renderFarmAlerts([buildAlert({ status: 'acknowledged' })]);

  await pressButton('Show 1 past alert');

  expect(await screen.findByText('Acknowledged')).toBeOnTheScreen();
  expect(screen.getByTestId('open-count')).toHaveTextContent('0');
});

it('lists a High alert before a newer Medium one', async () => {
  await renderFarmAlerts([
    buildAlert({ id: 'alert-0', disease: 'black_rot', level: 'medium', causeChangedAt: COMPUTED_AT }),
    buildAlert(),
  ]);

  const [firstCard] = await screen.findAllByTestId('alert-card');
  expect(firstCard).toHaveTextContent(/Downy mildew/);
});

it('omits the alerts of other farms from a farm’s list and count', async () => {
  await renderFarmAlerts([buildAlert(), OTHER_FARM_ALERT]);

  expect(await screen.findAllByTestId('alert-card')).toHaveLength(1);
  expect(screen.getByTestId('open-count')).toHaveTextContent('1');
});

it('names the farm of each alert in the list across farms', async () => {
  await renderWithProviders(<CountedAlertList />, {
    records: { ...FARM_RECORDS, alert: [buildAlert(), OTHER_FARM_ALERT] },
  });

  expect(await screen.findByText('Stony Creek · Downy mildew · 8 min ago')).toBeOnTheScreen();
  expect(screen.getByTestId('open-count')).toHaveTextContent('2');
});
