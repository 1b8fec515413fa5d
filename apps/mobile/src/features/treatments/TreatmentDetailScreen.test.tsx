import { fireEvent, screen } from '@testing-library/react-native';

import { buildRiskSnapshot } from '../../../test/factories/riskSnapshot';
import { buildTreatment } from '../../../test/factories/treatment';
import { fillField, pressButton } from '../../../test/interactions';
import { renderFieldLogApp } from '../../../test/renderFieldLogApp';

const TANK_MIX = [
  buildTreatment({ applicationId: 'spray-1' }),
  buildTreatment({ applicationId: 'spray-1', id: 'treatment-2', product: 'Sulphur 80' }),
];

function openDetail(treatments, { records = {}, ...options } = {}) {
  return renderFieldLogApp(
    'TreatmentDetail',
    { treatmentId: 'treatment-1' },
    { records: { treatment: treatments, ...records }, ...options },
  );
}

it('shows the amount used and the earliest harvest date', async () => {
  await openDetail([buildTreatment({ preHarvestDays: 21 })]);

  expect(await screen.findByText('6.4 kg')).toBeOnTheScreen();
  expect(screen.getByText('22 Jun 2026')).toBeOnTheScreen();
});

it('shows the limit that ended the effective protection', async () => {
  const protectionWindows = [
    { disease: 'downy_mildew', treatmentId: 'treatment-1', endsAt: '2026-06-04T10:00:00Z', limit: 'rain' },
  ];
  await openDetail([buildTreatment()], {
    records: { riskSnapshot: [buildRiskSnapshot({ protectionWindows })] },
  });

  expect(await screen.findByText('Against downy mildew, limited by rain.')).toBeOnTheScreen();
});

it('shows a running re-entry interval', async () => {
  await openDetail([buildTreatment({ appliedAt: new Date().toISOString(), reEntryHours: 48 })]);

  expect(await screen.findByText(/^Keep out until/)).toBeOnTheScreen();
});

it('shows an offline edit at once, marked as unsent', async () => {
  await openDetail([buildTreatment()], { isOnline: false });

  await pressButton('Edit treatment');
  await fillField('Dose', '3');
  await pressButton('Save treatment');

  expect(await screen.findByText('3 kg/ha')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Advice updates when you are back online')).toBeOnTheScreen();
});

it.each([
  [false, ['treatment-2']],
  [true, []],
])('deletes the whole spray only if switched on: %s', async (isSwitchedOn, expectedIds) => {
  const { server, syncNow } = await openDetail(TANK_MIX);

  await pressButton('Delete treatment');
  await fireEvent(await screen.findByLabelText('Delete the whole spray'), 'valueChange', isSwitchedOn);
  await pressButton('Delete', 'dialog');
  await screen.findByText('Treatment deleted');
  await syncNow();

  expect(server.getRecords('treatment').map(({ id }) => id)).toEqual(expectedIds);
});

it('offers the spray register before the deletion', async () => {
  const { services } = await openDetail([buildTreatment()]);

  await pressButton('Delete treatment');
  await pressButton(/^Export/, 'dialog');

  expect(services.sharing.sharedFiles).toMatchObject([{ content: expect.stringContaining('Copper 20 WG') }]);
});

it.each([
  ['owner', 'user-2'],
  ['technician', 'user-2'],
  ['agronomist', 'user-1'],
])('lets the %s edit a treatment by %s', async (role, authorId) => {
  await openDetail([buildTreatment({ authorId })], { role });

  expect(await screen.findByRole('button', { name: 'Edit treatment' })).toBeOnTheScreen();
});

it("is read-only for an agronomist on another member's treatment", async () => {
  await openDetail([buildTreatment({ authorId: 'user-2' })], { role: 'agronomist' });

  await screen.findByText(/^Only its author/);

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

it('explains a treatment that no longer exists', async () => {
  await openDetail([]);

  expect(await screen.findByText('This treatment is gone')).toBeOnTheScreen();
});
