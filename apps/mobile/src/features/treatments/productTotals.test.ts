import { buildTreatment } from '../../../test/factories/treatment';
import { computeProductTotals } from './productTotals';

it('adds dose times treated area, ignoring the case and spacing of the name', () => {
  const treatments = [
    buildTreatment({ dose: 2, areaHa: 3 }),
    buildTreatment({ product: 'copper  20 wg', dose: 1.5, areaHa: 1 }),
  ];

  expect(computeProductTotals(treatments)).toEqual([
    { product: 'Copper 20 WG', doseUnit: 'kg/ha', amount: 7.5, treatmentCount: 2 },
  ]);
});

it('never adds kilograms to litres', () => {
  const treatments = [buildTreatment({ dose: 2 }), buildTreatment({ dose: 1, doseUnit: 'L/ha' })];

  expect(computeProductTotals(treatments)).toMatchObject([
    { doseUnit: 'kg/ha', amount: 6.4 },
    { doseUnit: 'L/ha', amount: 3.2 },
  ]);
});
