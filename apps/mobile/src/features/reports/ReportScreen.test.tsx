import { fireEvent, screen } from '@testing-library/react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openReportOffline(unitId?: string) {
  const appliedAt = new Date().toISOString();
  const treatments = [
    buildTreatment({ product: '<b>=1+1', appliedAt }),
    buildTreatment({ id: 'treatment-2', unitId: 'unit-2', product: 'Sulphur 80', appliedAt }),
    buildTreatment({
      id: 'treatment-3',
      product: 'Folpet 80',
      appliedAt: `${new Date().getFullYear() - 1}-06-01T08:00:00Z`,
    }),
  ];
  const units = [buildUnit(), buildUnit({ id: 'unit-2', name: 'River terrace' })];
  const app = await renderApp({
    isOnline: false,
    records: { farm: [buildFarm()], unit: units, treatment: treatments },
  });
  await app.navigate('Report', { farmId: 'farm-1', unitId });
  return app;
}

async function shareReport(formatName: RegExp, unitId?: string) {
  const { services } = await openReportOffline(unitId);
  await pressButton('Share report');
  await pressButton(formatName, 'sheet');
  return services.sharing.sharedFiles[0];
}

test('a product name stays text in the PDF', async () => {
  const { content } = await shareReport(/^PDF/);

  expect(content).toContain('<b>&#60;b&#62;=1+1</b>');
});

test('the image is a PNG that is named after the unit', async () => {
  const { fileName } = await shareReport(/^Image/, 'unit-1');

  expect(fileName).toMatch(/^Report North slope .+\.png$/);
});

test('the register of the whole farm holds every unit', async () => {
  const { content } = await shareReport(/^Spray register/);

  expect(content).toMatch(/North slope[^]*River terrace/);
});

test('the register of one unit leaves the others out', async () => {
  const { content } = await shareReport(/^Spray register/, 'unit-1');

  expect(content).not.toContain('Sulphur 80');
});

test('last season opens offline', async () => {
  await openReportOffline();

  await pressButton(/^Period/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Last season' }));

  expect(await screen.findAllByText('Folpet 80')).toHaveLength(2);
});
