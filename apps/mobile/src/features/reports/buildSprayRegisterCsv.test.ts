import Papa from 'papaparse';

import { buildFarm } from '../../../test/factories/farm';
import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { buildSprayRegisterCsv } from './buildSprayRegisterCsv';

function exportRow(treatmentOverrides = {}, unit = buildUnit()) {
  const text = buildSprayRegisterCsv(buildFarm(), [{ ...buildTreatment(treatmentOverrides), unit }]);
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0];
}

test('a row holds the fields of Regulation 2023/564', () => {
  expect(exportRow({ authorisationNumber: 'A-123', bbchStage: 65, areaHa: 1.6 })).toMatchObject({
    'Type of use': 'Surface treatment',
    Product: 'Copper 20 WG',
    'Authorisation number': 'A-123',
    Date: '2026-06-01',
    'Start time': '08:00',
    'Dose per hectare': '2',
    'Dose unit': 'kg/ha',
    Latitude: '44.61',
    'Treated area (ha)': '1.6',
    'Share of unit treated (%)': '50',
    'EPPO code': 'VITVI',
    'BBCH stage': '65',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])(
  'product %j stays text',
  (product) => {
    expect(exportRow({ product }).Product).toBe(`'${product}`);
  },
);

test.each(['<b>=1+1', 'Copper, "blue"'])('product %j is unchanged', (product) => {
  expect(exportRow({ product }).Product).toBe(product);
});

test('a negative coordinate stays a number', () => {
  expect(exportRow({}, buildUnit({ lat: -41.5 })).Latitude).toBe('-41.5');
});
