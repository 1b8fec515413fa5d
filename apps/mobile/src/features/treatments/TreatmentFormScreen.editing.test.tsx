import { fireEvent, screen } from '@testing-library/react-native';

import { buildTreatment } from '../../../test/factories/treatment';
import { buildUser } from '../../../test/factories/user';
import { fillField } from '../../../test/interactions';
import { renderFieldLogApp } from '../../../test/renderFieldLogApp';

function openEditForm(treatments, options = {}) {
  return renderFieldLogApp(
    'TreatmentForm',
    { farmId: 'farm-1', treatmentId: 'treatment-1' },
    { records: { treatment: treatments }, ...options },
  );
}

const APPLICATION = [
  buildTreatment({ applicationId: 'spray-1' }),
  buildTreatment({ applicationId: 'spray-1', id: 'treatment-2', unitId: 'unit-2', areaHa: 2 }),
  buildTreatment({ applicationId: 'spray-1', id: 'treatment-3', product: 'Sulphur 80', dose: 4 }),
];

it('changes nothing when opened and saved in US units', async () => {
  const treatment = buildTreatment({
    dose: 2.5,
    areaHa: 1.7,
    copperContentPct: 20,
    reEntryHours: 0,
    bbchStage: 14,
  });
  const { saveForm } = await openEditForm([treatment], { user: buildUser({ unitSystem: 'us' }) });

  expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('2.23');
  expect(await saveForm('treatment')).toEqual([{ ...treatment, updatedAt: expect.any(String) }]);
});

it('accepts an unchanged area that exceeds the reduced unit', async () => {
  const { saveForm } = await openEditForm([buildTreatment({ areaHa: 5 })]);

  await fillField('Notes', 'Corrected');

  expect(await saveForm('treatment')).toMatchObject([{ id: 'treatment-1', areaHa: 5, notes: 'Corrected' }]);
});

it.each([
  [false, { 'treatment-1': [3, 'Ada'], 'treatment-2': [2, ''], 'treatment-3': [4, ''] }],
  [true, { 'treatment-1': [3, 'Ada'], 'treatment-2': [3, 'Ada'], 'treatment-3': [4, 'Ada'] }],
])('copies changes to the whole spray only if switched on: %s', async (isSwitchedOn, expected) => {
  const { saveForm } = await openEditForm(APPLICATION);

  await fireEvent(await screen.findByLabelText('Change the whole spray'), 'valueChange', isSwitchedOn);
  await fillField('Dose', '3');
  await fillField('Operator', 'Ada');
  const treatments = await saveForm('treatment');

  expect(Object.fromEntries(treatments.map(({ id, dose, operator }) => [id, [dose, operator]]))).toEqual(
    expected,
  );
});

it('keeps typed text when a sync deletes the record', async () => {
  const { server, syncNow } = await openEditForm([buildTreatment()]);
  await fillField('Notes', 'A long note');

  server.deleteRecord('treatment', 'treatment-1');
  await syncNow();

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('A long note');
});

it("refuses an agronomist another member's treatment", async () => {
  await openEditForm([buildTreatment({ authorId: 'user-2' })], { role: 'agronomist' });

  expect(await screen.findByText('Read only')).toBeOnTheScreen();
});
