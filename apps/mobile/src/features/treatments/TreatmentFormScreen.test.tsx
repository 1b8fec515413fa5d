import { fireEvent, screen } from '@testing-library/react-native';

import { buildTreatment } from '../../../test/factories/treatment';
import { buildUser } from '../../../test/factories/user';
import { fillField, pressButton } from '../../../test/interactions';
import { pickDate, renderFieldLogApp, selectOption } from '../../../test/renderFieldLogApp';

const US_USER = buildUser({ unitSystem: 'us' });
const PRODUCT_FIELDS = {
  product: 'Copper 20 WG',
  activeIngredient: 'Copper hydroxide',
  dose: 2.5,
  protectionDays: 8,
  authorisationNumber: 'IT-1234',
  copperContentPct: 20,
  reEntryHours: 24,
  preHarvestDays: 21,
};
const EARLIER_TREATMENT = buildTreatment({ ...PRODUCT_FIELDS, unitId: 'unit-2', areaHa: 1.7 });

function openNewForm(options = {}, params = {}) {
  return renderFieldLogApp('TreatmentForm', { farmId: 'farm-1', unitId: 'unit-1', ...params }, options);
}

async function fillProduct(product, dose, index = 0) {
  await fireEvent.changeText((await screen.findAllByLabelText('Product'))[index], product);
  await fireEvent.changeText(screen.getAllByLabelText('Dose')[index], dose);
}

describe('a new treatment', () => {
  it('defaults to the whole unit, downy mildew, 10 days, the current stage and the user', async () => {
    const { saveForm } = await openNewForm({ user: buildUser({ displayName: 'Ada' }) });

    await fillProduct('Folpet 80', '1.5');

    expect(await saveForm('treatment')).toMatchObject([
      {
        unitId: 'unit-1',
        areaHa: 3.2,
        targetDisease: 'downy_mildew',
        protectionDays: 10,
        bbchStage: 65,
        operator: 'Ada',
      },
    ]);
  });

  it('saves every field, accepting decimal commas', async () => {
    const { saveForm } = await openNewForm();

    await pickDate('2026-06-03T16:30:00Z');
    await fillProduct(' Copper 20 WG ', '2,5');
    await pressButton('Dose unit, kg/ha');
    await selectOption('L/ha');
    await selectOption('Black rot');
    await pressButton(/^Label details/);
    const texts = {
      'Active ingredient': 'Copper hydroxide',
      'Treated area': '3,1',
      'Protection days': '8',
      'Authorisation number': 'IT-1234',
      'Copper content': '20',
      'Re-entry': '24',
      'Pre-harvest': '21',
      Operator: 'Contractor',
      Notes: '300 L of water',
    };
    for (const [label, text] of Object.entries(texts)) await fillField(label, text);

    expect(await saveForm('treatment')).toMatchObject([
      {
        ...PRODUCT_FIELDS,
        appliedAt: '2026-06-03T16:30:00.000Z',
        doseUnit: 'L/ha',
        areaHa: 3.1,
        targetDisease: 'black_rot',
        operator: 'Contractor',
        notes: '300 L of water',
      },
    ]);
  });

  it('does not record the current growth stage for a backdated spray', async () => {
    const { saveForm } = await openNewForm();

    await fillProduct('Folpet 80', '1.5');
    await pickDate('2026-04-20T08:00:00Z');

    expect(await saveForm('treatment')).toMatchObject([{ bbchStage: null }]);
  });

  it('saves one record per unit and tank mix product, under one application id', async () => {
    const { saveForm } = await openNewForm();

    await pressButton('Unit, North slope');
    await selectOption('River terrace', 'checkbox');
    await pressButton('Done');
    await fillProduct('Folpet 80', '1.5');
    await pressButton('Add another product');
    await fillProduct('Sulphur 80', '4', 1);
    const treatments = await saveForm('treatment');

    expect(treatments.map(({ product, areaHa, bbchStage }) => [product, areaHa, bbchStage])).toEqual([
      ['Folpet 80', 3.2, 65],
      ['Sulphur 80', 3.2, 65],
      ['Folpet 80', 2, 57],
      ['Sulphur 80', 2, 57],
    ]);
    expect(new Set(treatments.map(({ applicationId }) => applicationId)).size).toBe(1);
  });

  it('keeps the remaining product when the first one is removed', async () => {
    const { saveForm } = await openNewForm();
    await fillProduct('Folpet 80', '1.5');
    await pressButton('Add another product');
    await fillProduct('Sulphur 80', '4', 1);

    await pressButton('Remove product 1');

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Sulphur 80');
    expect(await saveForm('treatment')).toMatchObject([{ product: 'Sulphur 80', dose: 4 }]);
  });

  it('converts US units, and the whole area exactly', async () => {
    const { saveForm } = await openNewForm({ user: US_USER });

    await fillProduct('Folpet 80', '2');

    expect(await saveForm('treatment')).toMatchObject([{ dose: expect.closeTo(2.2417, 4), areaHa: 3.2 }]);
  });

  it('says offline that the advice updates later', async () => {
    await openNewForm({ isOnline: false });

    await fillProduct('Folpet 80', '1.5');
    await pressButton('Save treatment');

    expect(await screen.findByText(/Advice updates when you are back online/)).toBeOnTheScreen();
  });

  it('asks before it discards a chosen product', async () => {
    await openNewForm({ records: { treatment: [EARLIER_TREATMENT] } });

    await pressButton('Copper 20 WG');
    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes an untouched form without a question', async () => {
    const { getCurrentRoute } = await openNewForm();
    await screen.findByLabelText('Product');

    await pressButton('Close');

    expect(getCurrentRoute().name).toBe('FarmList');
  });

  it.each([
    ['owner', 1],
    ['technician', 0],
  ])('explains a farm without units to the %s', async (role, expectedButtonCount) => {
    await openNewForm({ role, records: { unit: [] } });

    await screen.findByText('A unit comes first');

    expect(screen.queryAllByRole('button', { name: 'Add unit' })).toHaveLength(expectedButtonCount);
  });
});

describe('validation', () => {
  it('shows all errors at once', async () => {
    await openNewForm();
    await fillProduct('', '0');
    await fillField('Treated area', '3.3');
    await fillField('Protection days', '7.5');
    await pickDate('2999-01-01T08:00:00Z');

    await pressButton('Save treatment');

    expect((await screen.findAllByRole('alert')).map((alert) => alert.children.join(''))).toEqual([
      'This is in the future',
      'Enter the product name',
      'Enter a dose above 0',
      'The unit has only 3.2 ha',
      'Enter a whole number from 0 to 60',
    ]);
  });

  it('requires a unit when the farm has several', async () => {
    await openNewForm({}, { unitId: undefined });

    await pressButton('Save treatment');

    expect(await screen.findByText('Choose a unit')).toBeOnTheScreen();
  });

  it('expands collapsed label details that hold an error', async () => {
    await openNewForm();
    await pressButton(/^Label details/);
    await fillField('Copper content', '200');
    await pressButton(/^Label details/);

    await pressButton('Save treatment');

    expect(await screen.findByText('Enter 0 to 100')).toBeOnTheScreen();
  });
});

describe('remembered products', () => {
  const options = { records: { treatment: [EARLIER_TREATMENT] } };

  it.each([buildUser(), US_USER])(
    'repeats a spray exactly from its chip in $unitSystem units',
    async (user) => {
      const { saveForm } = await openNewForm({ ...options, user });

      await pressButton('Copper 20 WG');

      expect((await saveForm('treatment'))[1]).toMatchObject({
        ...PRODUCT_FIELDS,
        unitId: 'unit-1',
        areaHa: 3.2,
      });
    },
  );

  it('fills the details of a typed name and keeps a typed dose', async () => {
    const { saveForm } = await openNewForm(options);

    await fillField('Dose', '3');
    await fillField('Product', 'copper 20 wg');

    expect((await saveForm('treatment'))[1]).toMatchObject({ dose: 3, authorisationNumber: 'IT-1234' });
  });

  it('does not carry label details over to another product name', async () => {
    const { saveForm } = await openNewForm(options);

    await pressButton('Copper 20 WG');
    await fillProduct('Folpet 80', '1.5');

    expect((await saveForm('treatment'))[1]).toMatchObject({
      activeIngredient: '',
      authorisationNumber: '',
      copperContentPct: null,
    });
  });

  it('keeps the advised disease as the target of a product that acts on it', async () => {
    await openNewForm(options, { targetDisease: 'black_rot' });

    await pressButton('Copper 20 WG');

    expect(screen.getByRole('radio', { name: 'Black rot' })).toBeChecked();
  });

  it('lists the products against the advised disease first', async () => {
    const sulphur = buildTreatment({
      id: 'treatment-2',
      product: 'Sulphur 80',
      activeIngredient: 'Sulphur',
      targetDisease: 'powdery_mildew',
      createdAt: '2026-06-02T09:00:00Z',
    });
    await openNewForm(
      { records: { treatment: [EARLIER_TREATMENT, sulphur] } },
      { targetDisease: 'downy_mildew' },
    );

    const [firstChip] = await screen.findAllByRole('button', { name: /^(Copper|Sulphur)/ });

    expect(firstChip).toHaveAccessibleName('Copper 20 WG');
  });

  it('clears the errors of the fields that a chip fills', async () => {
    await openNewForm(options);
    await pressButton('Save treatment');
    await screen.findByText('Enter a dose above 0');

    await pressButton('Copper 20 WG');

    expect(screen.queryAllByRole('alert')).toEqual([]);
  });
});
