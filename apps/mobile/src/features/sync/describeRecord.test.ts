import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { buildScouting } from '../../../test/factories/scouting';
import { buildUnit } from '../../../test/factories/unit';
import { buildUser } from '../../../test/factories/user';
import { createFormatters } from '../../formatting/createFormatters';
import { describeRecord } from './describeRecord';

test.each([
  ['farm', buildFarm(), { name: 'Colle Alto', fields: { Diseases: 'Downy and powdery mildew' } }],
  [
    'unit',
    buildUnit({ soilPh: 6.8 }),
    { fields: { Location: '44.61, 7.94', Area: '3.2 ha', 'Soil pH': '6.8' } },
  ],
  ['scouting', buildScouting({ incidencePct: 0.5 }), { name: 'Downy mildew', fields: { Incidence: '0.5%' } }],
  [
    'membership',
    buildMembership({ status: 'pending' }),
    { subject: 'invitation', fields: { Role: 'Owner' } },
  ],
  ['user', buildUser(), { subject: 'settings', fields: { 'Alert threshold': 'High' } }],
] as const)('words the fields of a %s', (entity, record, expectedDescription) => {
  const description = describeRecord(entity, JSON.stringify(record), createFormatters('metric'));

  expect(description).toMatchObject(expectedDescription);
});
