import { format, parseISO } from 'date-fns';
import Papa from 'papaparse';

import type { Farm, Treatment } from '../../api/types';
import { getDiseaseLabel } from '../../formatting/diseases';
import { computeProductAmount } from '../treatments/productTotals';
import type { WithUnit } from './buildReport';

// Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

type CellReader = (treatment: WithUnit<Treatment>, farm: Farm) => string | number | null;

function roundQuantity(value: number): number {
  return Number(value.toFixed(6));
}

const COLUMNS: Record<string, CellReader> = {
  Farm: (_treatment, farm) => farm.name,
  'Type of use': () => 'Surface treatment',
  Product: ({ product }) => product,
  'Authorisation number': ({ authorisationNumber }) => authorisationNumber,
  'Active ingredient': ({ activeIngredient }) => activeIngredient,
  Date: ({ appliedAt }) => format(parseISO(appliedAt), 'yyyy-MM-dd'),
  'Start time': ({ appliedAt }) => format(parseISO(appliedAt), 'HH:mm'),
  'Time zone': ({ appliedAt }) => format(parseISO(appliedAt), "'UTC'xxx"),
  'Dose per hectare': ({ dose }) => roundQuantity(dose),
  'Dose unit': ({ doseUnit }) => doseUnit,
  'Total amount (kg or L)': (treatment) => roundQuantity(computeProductAmount(treatment)),
  Unit: ({ unit }) => unit.name,
  Latitude: ({ unit }) => roundQuantity(unit.lat),
  Longitude: ({ unit }) => roundQuantity(unit.lon),
  'Treated area (ha)': ({ areaHa }) => roundQuantity(areaHa),
  'Share of unit treated (%)': ({ areaHa, unit }) => Math.min(100, Math.round((100 * areaHa) / unit.areaHa)),
  Crop: () => 'Grapevine',
  'EPPO code': () => 'VITVI',
  'BBCH stage': ({ bbchStage }) => bbchStage,
  Target: ({ targetDisease }) => getDiseaseLabel(targetDisease),
  Operator: ({ operator }) => operator,
  'Copper content (%)': ({ copperContentPct }) => copperContentPct,
  'Re-entry interval (h)': ({ reEntryHours }) => reEntryHours,
  'Pre-harvest interval (days)': ({ preHarvestDays }) => preHarvestDays,
  Notes: ({ notes }) => notes,
};

/** Writes the fields of Regulation (EU) 2023/564, which prescribes metric units whatever the user's setting. */
export function buildSprayRegisterCsv(farm: Farm, treatments: readonly WithUnit<Treatment>[]): string {
  const rows = treatments.map((treatment) =>
    Object.values(COLUMNS).map((readCell) => readCell(treatment, farm)),
  );
  const csvText = Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csvText}\r\n`;
}
