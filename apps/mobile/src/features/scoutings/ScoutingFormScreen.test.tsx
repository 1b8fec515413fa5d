import { screen } from '@testing-library/react-native';

import { buildScouting } from '../../../test/factories/scouting';
import { fillField, pressButton } from '../../../test/interactions';
import { pickDate, renderFieldLogApp, selectOption } from '../../../test/renderFieldLogApp';

const LOG_ROUTE = ['FarmHome', { farmId: 'farm-1', tab: 'Log' }] as const;

function openForm(params = {}, options = {}) {
  return renderFieldLogApp('ScoutingForm', { farmId: 'farm-1', unitId: 'unit-1', ...params }, options);
}

async function fillSymptoms(incidence, severity) {
  await selectOption('Yes');
  await fillField('Incidence', incidence);
  await fillField('Severity', severity);
}

it('acceptance 9: a scouting logged in airplane mode shows locally, then reaches a second device', async () => {
  const { server, navigate, setOnline, syncNow } = await renderFieldLogApp(...LOG_ROUTE, { isOnline: false });
  await navigate('ScoutingForm', { farmId: 'farm-1', unitId: 'unit-1' });
  await fillSymptoms('12', '3');
  await pressButton('Camera');
  await pressButton('Save scouting');

  expect(await screen.findByTestId('log-entry')).toHaveAccessibleName(
    'Downy mildew found · North slope · 12% incidence · 1 photo · Waiting to sync',
  );
  expect(server.getRecords('scouting')).toEqual([]);

  await setOnline(true);
  await syncNow();
  await screen.unmount();
  await renderFieldLogApp(...LOG_ROUTE, { server });

  expect(await screen.findByTestId('log-entry')).toHaveAccessibleName(
    'Downy mildew found · North slope · 12% incidence · 1 photo',
  );
});

describe('fields', () => {
  it('saves every field', async () => {
    const { saveForm } = await openForm();

    await pickDate('2026-06-03T23:30:00Z');
    await selectOption('Powdery mildew');
    await fillSymptoms('12', '3,5');
    await pressButton(/^Growth stage/);
    await selectOption(/BBCH 71/);
    await fillField('Notes', 'Rows 4 to 9');

    expect(await saveForm('scouting')).toMatchObject([
      {
        unitId: 'unit-1',
        date: '2026-06-03',
        disease: 'powdery_mildew',
        symptoms: true,
        incidencePct: 12,
        severityPct: 3.5,
        bbchStage: 71,
        notes: 'Rows 4 to 9',
      },
    ]);
  });

  it('requires an answer on symptoms', async () => {
    await openForm();

    await pressButton('Save scouting');

    expect(await screen.findByText('Choose Yes or No')).toBeOnTheScreen();
  });

  it('rejects percentages that are missing or outside 0 to 100', async () => {
    await openForm();
    await fillSymptoms('101', '');

    await pressButton('Save scouting');

    expect(await screen.findAllByText('Enter 0 to 100')).toHaveLength(2);
  });

  it('saves zero percentages without symptoms', async () => {
    const { saveForm } = await openForm();
    await fillSymptoms('101', '5');

    await selectOption('No');

    expect(await saveForm('scouting')).toMatchObject([
      { symptoms: false, incidencePct: 0, severityPct: 0, bbchStage: null },
    ]);
  });

  it('shows the guide of the requested disease', async () => {
    await openForm({ disease: 'black_rot' });

    await pressButton(/^What to look for, Tan spots/);

    expect(screen.getByText(/A ring of tiny black dots/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('falls back to the library when the camera is denied', async () => {
    const { services } = await openForm();
    services.photos.cameraStatus = 'denied';

    await pressButton('Camera');

    expect(await screen.findByText('Photos (1 of 3)')).toBeOnTheScreen();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('stops at three photos', async () => {
    const { services } = await openForm();
    services.photos.librarySelectionCount = 5;

    await pressButton('Camera');
    await pressButton('Library');

    expect(await screen.findByText('Photos (3 of 3)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });

  it('disables Save until a picked photo is stored', async () => {
    const { services } = await openForm();
    services.photos.takePhoto = () => new Promise(() => undefined);

    await pressButton('Camera');

    expect(screen.getByRole('button', { name: 'Save scouting' })).toBeDisabled();
  });

  it('explains a photo that cannot be stored', async () => {
    const { services } = await openForm();
    services.photos.pickPhotos = () => Promise.reject(new Error('No space left on device'));

    await pressButton('Library');

    expect(await screen.findByText(/^That photo could not be added/)).toBeOnTheScreen();
  });

  it('keeps only the files of saved photos while offline', async () => {
    const { services, saveForm } = await openForm({}, { isOnline: false });
    await selectOption('No');
    await pressButton('Camera');
    await pressButton('Library');
    const [, keptUri] = services.photos.storedUris;

    await pressButton('Remove photo 1');
    await saveForm('scouting');

    expect([...services.photos.storedUris]).toEqual([keptUri]);
  });

  it('deletes the files of a discarded form', async () => {
    const { services } = await openForm();
    await pressButton('Camera');

    await pressButton('Close');
    await pressButton('Discard', 'dialog');

    expect(services.photos.storedUris.size).toBe(0);
  });

  it('removes an uploaded photo in an edit and changes nothing else', async () => {
    const scouting = buildScouting({
      symptoms: true,
      incidencePct: 2.5,
      authorId: 'user-2',
      photoUrls: ['/photos/1', '/photos/2'],
    });
    const { saveForm } = await openForm({ scoutingId: 'scouting-1' }, { records: { scouting: [scouting] } });

    await pressButton('Remove photo 1');

    expect(await saveForm('scouting')).toEqual([
      { ...scouting, photoUrls: ['/photos/2'], updatedAt: expect.any(String) },
    ]);
  });
});
