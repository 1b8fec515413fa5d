import { screen, waitFor } from '@testing-library/react-native';

import { buildTreatment } from '../../../test/factories/treatment';
import { fillField, pressButton } from '../../../test/interactions';
import { renderFieldLogApp } from '../../../test/renderFieldLogApp';

function openForm(earlierTreatments = []) {
  const records = { treatment: earlierTreatments };
  return renderFieldLogApp('TreatmentForm', { farmId: 'farm-1', unitId: 'unit-1' }, { records });
}

it('offers the disease that the ingredient acts on', async () => {
  await openForm();
  await fillField('Active ingredient', 'souf');
  await pressButton('Sulphur');

  await pressButton('Target powdery mildew');

  expect(screen.getByText(/^Protected until/)).toBeOnTheScreen();
});

it('names the warning of a repeat spray beside Save', async () => {
  await openForm([buildTreatment({ appliedAt: new Date().toISOString() })]);

  await pressButton('Copper 20 WG');

  expect(await screen.findByText('Copper 20 WG is already logged. You can still save.')).toBeOnTheScreen();
});

it('drops the warning of a removed product', async () => {
  await openForm();
  await fillField('Active ingredient', 'Sulphur');
  await pressButton('Add another product');
  await screen.findByText('No protection against downy mildew. You can still save.');

  await pressButton('Remove product 1');

  await waitFor(() => expect(screen.queryByText(/You can still save/)).toBeNull());
});

it('never blocks the save', async () => {
  const { saveForm } = await openForm();
  await fillField('Product', 'Old stock');
  await fillField('Dose', '2');
  await fillField('Active ingredient', 'Mancozeb');
  await fillField('Treated area', '1');

  await screen.findByText('Mancozeb is withdrawn in the EU');
  await screen.findByText('Only part of the unit');

  expect(await saveForm('treatment')).toHaveLength(1);
});
