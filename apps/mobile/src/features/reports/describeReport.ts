import type { Formatters } from '../../formatting/createFormatters';
import { formatDiseaseList, getDiseaseLabel } from '../../formatting/diseases';
import { formatNumber, formatPercent } from '../../formatting/numbers';
import { formatCount, joinDetails } from '../../formatting/text';
import { computeProductTotals } from '../treatments/productTotals';
import type { Report } from './buildReport';
import { describeCopper, describeHarvest } from './describeLimits';
import type { ReportSection } from './ReportSection';

export interface ReportText {
  title: string;
  subtitle: string;
  period: string;
  calendarCaption: string;
  summarySections: ReportSection[];
  /** One row per log entry, oldest first. */
  logSections: ReportSection[];
}

function describeInfections({ infectionCounts }: Report): ReportSection {
  return {
    title: 'Infections',
    caption: 'Modelled from weather',
    rows: infectionCounts.map(({ disease, infectionCount, blockedCount, curedCount }) => ({
      label: getDiseaseLabel(disease),
      value: infectionCount === 0 ? 'None' : formatNumber(infectionCount),
      detail: joinDetails([
        infectionCount > 0 && `${blockedCount} blocked by a spray`,
        curedCount > 0 && `${curedCount} cured`,
      ]),
    })),
  };
}

function describeProducts({ treatments }: Report, { formatAmount }: Formatters): ReportSection {
  return {
    title: 'Product used',
    caption: 'Dose × treated area',
    emptyText: 'No product was used in this period.',
    rows: computeProductTotals(treatments).map(({ product, amount, doseUnit, treatmentCount }) => ({
      label: product,
      value: formatAmount(amount, doseUnit),
      detail: formatCount(treatmentCount, 'treatment'),
    })),
  };
}

function describeTreatments({ treatments, units }: Report, formatters: Formatters): ReportSection {
  return {
    title: 'Treatments',
    caption: formatCount(treatments.length, 'entry', 'entries'),
    emptyText: 'No treatments in this period.',
    rows: treatments.map((treatment) => ({
      label: treatment.product,
      value: formatters.formatDateTime(treatment.appliedAt),
      detail: joinDetails([
        units.length > 1 && treatment.unit.name,
        `${formatters.formatDose(treatment.dose, treatment.doseUnit)} on ${formatters.formatArea(treatment.areaHa)}`,
        treatment.activeIngredient,
        getDiseaseLabel(treatment.targetDisease),
        treatment.operator,
      ]),
    })),
  };
}

function describeScoutings({ scoutings, units }: Report, { formatDate }: Formatters): ReportSection {
  return {
    title: 'Scoutings',
    caption: formatCount(scoutings.length, 'entry', 'entries'),
    emptyText: 'No scoutings in this period.',
    rows: scoutings.map(({ unit, date, disease, symptoms, incidencePct, severityPct }) => ({
      label: symptoms ? 'Symptoms found' : 'No symptoms',
      value: formatDate(date),
      detail: joinDetails([
        units.length > 1 && unit.name,
        getDiseaseLabel(disease),
        symptoms && `Incidence ${formatPercent(incidencePct, 1)}`,
        symptoms && `Severity ${formatPercent(severityPct, 1)}`,
      ]),
    })),
  };
}

export function describeReport(report: Report, formatters: Formatters): ReportText {
  const { farm, units, range, catalogue, seasonLimits } = report;
  const onlyUnit = units.length === 1 ? units[0] : undefined;
  const areaText = formatters.formatArea(units.reduce((sum, unit) => sum + unit.areaHa, 0));
  return {
    title: onlyUnit?.name ?? farm.name,
    subtitle: joinDetails(
      onlyUnit ? [farm.name, onlyUnit.variety, areaText] : [formatCount(units.length, 'unit'), areaText],
    ),
    period: `${formatters.formatDate(range.from)} – ${formatters.formatDate(range.to)}`,
    calendarCaption: `Each day shows its highest level for ${formatDiseaseList(farm.monitoredDiseases)}.`,
    summarySections: [
      describeInfections(report),
      describeProducts(report, formatters),
      ...(catalogue ? [describeCopper(seasonLimits, catalogue, formatters)] : []),
      describeHarvest(seasonLimits, formatters),
    ],
    logSections: [describeTreatments(report, formatters), describeScoutings(report, formatters)],
  };
}
