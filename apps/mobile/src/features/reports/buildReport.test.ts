import { buildTreatment } from '../../../test/factories/treatment';
import { buildUnit } from '../../../test/factories/unit';
import { attachUnits } from './buildReport';

test('entries are ordered by time and then by id', () => {
  const treatments = [
    buildTreatment({ id: 'a', appliedAt: '2026-06-02T08:00:00Z' }),
    buildTreatment({ id: 'c', appliedAt: '2026-06-01T08:00:00Z' }),
    buildTreatment({ id: 'b', appliedAt: '2026-06-01T08:00:00Z' }),
  ];

  expect(attachUnits(treatments, [buildUnit()]).map(({ id }) => id)).toEqual(['b', 'c', 'a']);
});
