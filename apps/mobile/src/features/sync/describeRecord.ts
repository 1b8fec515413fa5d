import type {
  EntityName,
  Farm,
  Membership,
  Scan,
  Scouting,
  Treatment,
  User,
  VineyardUnit,
} from '../../api/types';
import { LEVEL_LABELS } from '../../components/LevelBadge';
import type { SpriteName } from '../../constants/art';
import { describeBbchStage } from '../../constants/growthStages';
import type { Formatters } from '../../formatting/createFormatters';
import { formatDiseaseList, getDiseaseLabel } from '../../formatting/diseases';
import { formatNumber, formatPercent } from '../../formatting/numbers';
import { capitalizeFirstLetter, formatCount } from '../../formatting/text';
import { parseRecord } from '../../storage/recordQueries';
import { ROLE_LABELS } from '../members/roleLabels';
import { UNIT_SYSTEM_LABELS } from '../settings/unitSystemLabels';

export interface RecordDescription {
  /** The user's word for the entity, as it reads inside a sentence. */
  subject: string;
  name: string;
  sprite: SpriteName;
  /** Maps the label of each entered field to its text. An empty or null text means "not entered". */
  fields: Record<string, string | null>;
}

function formatOptional(value: number | null, formatValue: (value: number) => string): string | null {
  return value === null ? null : formatValue(value);
}

const formatDays = (dayCount: number): string => formatCount(dayCount, 'day');
const formatExactPercent = (value: number): string => formatPercent(value, 2);

function describeTreatment(treatment: Treatment, formatters: Formatters): RecordDescription {
  const fields = {
    'Date and time': formatters.formatDateTime(treatment.appliedAt),
    'Active ingredient': treatment.activeIngredient,
    Dose: formatters.formatDose(treatment.dose, treatment.doseUnit),
    'Treated area': formatters.formatArea(treatment.areaHa),
    'Target disease': getDiseaseLabel(treatment.targetDisease),
    Protection: formatDays(treatment.protectionDays),
    'Growth stage': formatOptional(treatment.bbchStage, describeBbchStage),
    'Authorisation number': treatment.authorisationNumber,
    'Copper content': formatOptional(treatment.copperContentPct, formatExactPercent),
    'Re-entry interval': formatOptional(treatment.reEntryHours, (hourCount) =>
      formatCount(hourCount, 'hour'),
    ),
    'Pre-harvest interval': formatOptional(treatment.preHarvestDays, formatDays),
    Operator: treatment.operator,
    Notes: treatment.notes,
  };
  return { subject: 'treatment', name: treatment.product, sprite: 'treatment', fields };
}

function describeScouting(scouting: Scouting, formatters: Formatters): RecordDescription {
  const fields = {
    Date: formatters.formatDate(scouting.date),
    Symptoms: scouting.symptoms ? 'Yes' : 'No',
    Incidence: formatExactPercent(scouting.incidencePct),
    Severity: formatExactPercent(scouting.severityPct),
    'Growth stage': formatOptional(scouting.bbchStage, describeBbchStage),
    Notes: scouting.notes,
  };
  return { subject: 'scouting', name: getDiseaseLabel(scouting.disease), sprite: 'scouting', fields };
}

function describeUnit(unit: VineyardUnit, formatters: Formatters): RecordDescription {
  const fields = {
    Location: `${formatNumber(unit.lat, 5)}, ${formatNumber(unit.lon, 5)}`,
    Area: formatters.formatArea(unit.areaHa),
    Variety: unit.variety,
    'Row spacing': formatters.formatSpacing(unit.rowSpacingM),
    'Vine spacing': formatters.formatSpacing(unit.vineSpacingM),
    'Training system': unit.trainingSystem,
    'Soil texture': unit.soilTexture,
    'Soil pH': formatOptional(unit.soilPh, (soilPh) => formatNumber(soilPh, 2)),
    'Organic matter': formatOptional(unit.organicMatterPct, formatExactPercent),
    'Growth stage': describeBbchStage(unit.bbchStage),
    'Shoot length': formatters.formatShootLength(unit.shootLengthCm),
  };
  return { subject: 'unit', name: unit.name, sprite: 'vineFlowering', fields };
}

function describeFarm(farm: Farm): RecordDescription {
  const fields = {
    Region: farm.region,
    Diseases: capitalizeFirstLetter(formatDiseaseList(farm.monitoredDiseases)),
  };
  return { subject: 'farm', name: farm.name, sprite: 'vineRipening', fields };
}

function describeMembership(membership: Membership): RecordDescription {
  const subject = membership.status === 'pending' ? 'invitation' : 'member';
  return {
    subject,
    name: membership.inviteEmail,
    sprite: 'logo',
    fields: { Role: ROLE_LABELS[membership.role] },
  };
}

function describeScan(scan: Scan, formatters: Formatters): RecordDescription {
  const fields = {
    Taken: formatters.formatDateTime(scan.takenAt),
    Samples: formatNumber(scan.sampleCount),
    NDVI: formatNumber(scan.ndvi, 3),
    PRI: formatOptional(scan.pri, (pri) => formatNumber(pri, 3)),
  };
  return { subject: 'scan', name: scan.fileName, sprite: 'scan', fields };
}

function describeUser(user: User): RecordDescription {
  const fields = {
    'Units of measure': UNIT_SYSTEM_LABELS[user.unitSystem],
    'Alert threshold': LEVEL_LABELS[user.alertThreshold],
  };
  return { subject: 'settings', name: user.displayName, sprite: 'logo', fields };
}

/** Words a queued or rejected record, given as JSON in `data`, for the user. */
export function describeRecord(entity: EntityName, data: string, formatters: Formatters): RecordDescription {
  switch (entity) {
    case 'treatment':
      return describeTreatment(parseRecord(entity, data), formatters);
    case 'scouting':
      return describeScouting(parseRecord(entity, data), formatters);
    case 'unit':
      return describeUnit(parseRecord(entity, data), formatters);
    case 'farm':
      return describeFarm(parseRecord(entity, data));
    case 'membership':
      return describeMembership(parseRecord(entity, data));
    case 'scan':
      return describeScan(parseRecord(entity, data), formatters);
    case 'user':
      return describeUser(parseRecord(entity, data));
    case 'alert':
      return { subject: 'acknowledgement', name: '', sprite: 'alert', fields: {} };
    default:
      return { subject: 'change', name: '', sprite: 'logo', fields: {} };
  }
}
