import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { RecordSet } from '../../../test/createFakeServer';
import { buildAlert } from '../../../test/factories/alert';
import { buildAssessedUnits } from '../../../test/factories/assessedUnits';
import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { buildUnit } from '../../../test/factories/unit';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { TONES } from '../../constants/colors';

async function openFarmHome(records: RecordSet = {}) {
  const app = await renderApp({ records: { farm: [buildFarm()], unit: [buildUnit()], ...records } });
  await pressButton(/Colle Alto/);
  await screen.findByRole('tab', { name: 'Units' });
  return app;
}

/** Sends the event that the native pager emits at the end of a swipe. */
async function swipeToPage(position: number) {
  const [pager] = screen.container.queryAll((element) => element.type === 'RNCViewPager');
  await fireEvent(pager, 'pageSelected', { nativeEvent: { position } });
}

it('acceptance 7: the action button keeps its three actions while swiping from Alerts to Log and Units', async () => {
  await openFarmHome();

  for (const [position, tabName] of [
    [1, 'Alerts'],
    [2, 'Log'],
    [0, 'Units'],
  ] as const) {
    await swipeToPage(position);
    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();

    await pressButton('Actions');
    for (const name of ['Treatment', 'Scouting', 'Report']) {
      expect(screen.getByRole('button', { name })).toBeVisible();
    }
    await pressButton('Actions');
  }
});

it.each([
  ['Treatment', 'TreatmentForm'],
  ['Scouting', 'ScoutingForm'],
  ['Report', 'Report'],
])('opens the %s action for the farm', async (actionName, routeName) => {
  const { getCurrentRoute } = await openFarmHome();
  await pressButton('Actions');
  await pressButton(actionName);

  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { farmId: 'farm-1' } });
});

it('closes the action menu with the hardware back button', async () => {
  await openFarmHome();
  const addEventListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Actions');
  const [, handleBackPress] = addEventListenerSpy.mock.lastCall;

  expect(await act(async () => handleBackPress())).toBe(true);
  expect(screen.getByRole('button', { name: 'Actions' })).toBeCollapsed();
});

it('lists the unit that needs a spray first', async () => {
  await openFarmHome(buildAssessedUnits());

  const [firstCard, secondCard] = await screen.findAllByTestId('unit-card');
  expect(firstCard).toHaveTextContent(/^Top ridgeHigh/);
  expect(secondCard).toHaveTextContent('North slopeLowNebbiolo · 3.2 ha · FloweringNo spray needed');
});

it('colours the pins by level and emphasises the one that needs a spray', async () => {
  await openFarmHome(buildAssessedUnits());

  expect(await screen.findByTestId('map-pin-unit-1')).toHaveStyle({ backgroundColor: TONES.low.solid });
  expect(screen.getByTestId('map-pin-unit-2')).toHaveStyle({ backgroundColor: TONES.high.solid });
  expect(screen.getByRole('button', { name: /^Pin of/, selected: true })).toHaveTextContent('72');
});

it('renders only the visible cards of a farm with 500 units', async () => {
  await openFarmHome({ unit: Array.from({ length: 500 }, (_, index) => buildUnit({ id: `unit-${index}` })) });

  expect((await screen.findAllByTestId('unit-card')).length).toBeLessThan(30);
});

it('greys the pin of an outdated assessment', async () => {
  await openFarmHome(buildAssessedUnits('2020-06-09T09:00:00Z'));

  expect(await screen.findByTestId('map-pin-unit-1')).toHaveStyle({ backgroundColor: TONES.unknown.solid });
});

it('summarises the farm in its header', async () => {
  await openFarmHome({ ...buildAssessedUnits(), alert: [buildAlert()] });

  expect(await screen.findByText(/^2 units · 5.2 ha · Advice from /)).toBeVisible();
  expect(screen.getByLabelText('Temperature now, 19 °C')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Alerts, 1' })).toBeVisible();
});

it('selects the requested tab on every navigation to the open screen', async () => {
  const { navigate } = await openFarmHome();
  await navigate('FarmHome', { farmId: 'farm-1', tab: 'Alerts' });
  await swipeToPage(0);
  await navigate('FarmHome', { farmId: 'farm-1', tab: 'Alerts' });

  expect(screen.getByRole('tab', { name: 'Alerts' })).toBeSelected();
});

it('offers an agronomist neither a new unit nor a scan import', async () => {
  await openFarmHome({
    farm: [buildFarm({ ownerId: 'user-2' })],
    membership: [buildMembership({ role: 'agronomist' })],
  });
  await pressButton('Farm menu');

  expect(await screen.findByRole('button', { name: 'Farm details and members' })).toBeVisible();
  expect(screen.queryByText(/Add unit|Import a scan/, { includeHiddenElements: true })).toBeNull();
});

it('says so when the farm is deleted on another device', async () => {
  const { server, syncNow } = await openFarmHome();
  server.deleteRecord('farm', 'farm-1');
  await syncNow();

  expect(await screen.findByText('This farm is gone')).toBeVisible();
});
