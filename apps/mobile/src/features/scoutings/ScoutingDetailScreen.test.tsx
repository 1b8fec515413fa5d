import { fireEvent, screen } from '@testing-library/react-native';

import { buildScouting } from '../../../test/factories/scouting';
import { pressButton } from '../../../test/interactions';
import { renderFieldLogApp } from '../../../test/renderFieldLogApp';

function openDetail(overrides = {}, options = {}) {
  return renderFieldLogApp(
    'ScoutingDetail',
    { scoutingId: 'scouting-1' },
    { records: { scouting: [buildScouting(overrides)] }, ...options },
  );
}

it('shows the finding with its incidence and severity', async () => {
  await openDetail({ symptoms: true, incidencePct: 12, severityPct: 3.5 });

  expect(await screen.findByText('Downy mildew found')).toBeOnTheScreen();
  expect(screen.getByText('12%')).toBeOnTheScreen();
  expect(screen.getByText('3.5%')).toBeOnTheScreen();
});

it('attributes the entry of a deleted account to a former member', async () => {
  await openDetail({ authorId: null });

  expect(await screen.findByText('Logged by a former member on 1 Jun 2026, 09:00')).toBeOnTheScreen();
});

it('requests an uploaded photo with the session token', async () => {
  await openDetail({ photoUrls: ['/photos/1'] });

  expect((await screen.findByTestId('scouting-photo')).props.source).toEqual([
    { uri: 'https://api.rowrose.test/photos/1', headers: { Authorization: 'Bearer token-1' } },
  ]);
});

it('retries a photo that could not load offline once the network returns', async () => {
  const { setOnline } = await openDetail({ photoUrls: ['/photos/1'] }, { isOnline: false });
  await fireEvent(await screen.findByTestId('scouting-photo'), 'error', {
    nativeEvent: { error: 'offline' },
  });
  await screen.findByText('Loads when online');

  await setOnline(true);

  expect(await screen.findByTestId('scouting-photo')).toBeOnTheScreen();
});

it('opens the viewer on the pressed photo and moves to the next', async () => {
  await openDetail({ photoUrls: ['/photos/1', '/photos/2', '/photos/3'] });

  await pressButton('View photo 2');
  await pressButton('Next photo');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

it('hides the viewer when the session expires', async () => {
  const { server, syncNow } = await openDetail({ photoUrls: ['/photos/1'] });
  await pressButton('View photo 1');

  server.setRoute('GET /sync', () => ({ status: 401 }));
  await syncNow();

  expect(screen.queryByLabelText('Close photo', { includeHiddenElements: true })).toBeNull();
});

it('deletes the scouting after a confirmation and goes back', async () => {
  const { server, syncNow, getCurrentRoute } = await openDetail();

  await pressButton('Delete scouting');
  await pressButton('Delete', 'dialog');
  await screen.findByText('Scouting deleted');
  await syncNow();

  expect(server.getRecords('scouting')).toEqual([]);
  expect(getCurrentRoute().name).toBe('FarmList');
});

it.each([
  ['owner', 'user-2'],
  ['agronomist', 'user-2'],
  ['technician', 'user-1'],
])('lets the %s edit a scouting by %s', async (role, authorId) => {
  await openDetail({ authorId }, { role });

  expect(await screen.findByRole('button', { name: 'Edit scouting' })).toBeOnTheScreen();
});

it("is read-only for a technician on another member's scouting", async () => {
  await openDetail({ authorId: 'user-2' }, { role: 'technician' });

  await screen.findByText(/^Only its author/);

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});
