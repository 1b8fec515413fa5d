import { formatCount, formatList } from '../../../formatting/text';
import { findCopperWarnings } from './copperWarnings';
import { findDuplicateWarnings, findPartialAreaWarnings } from './coverageWarnings';
import { findPreHarvestWarnings, findReEntryWarnings } from './intervalWarnings';
import { findResistanceWarnings } from './resistanceWarnings';
import type { TreatmentWarning, WarningContext } from './WarningContext';

const MAX_LISTED_UNIT_COUNT = 3;

const WARNING_FINDERS = [
  findDuplicateWarnings,
  findPartialAreaWarnings,
  findCopperWarnings,
  findResistanceWarnings,
  findReEntryWarnings,
  findPreHarvestWarnings,
];

function describeOtherUnits(unitNames: readonly string[]): string {
  if (unitNames.length === 0) return '';
  const isListed = unitNames.length <= MAX_LISTED_UNIT_COUNT;
  return ` Also on ${isListed ? formatList(unitNames) : formatCount(unitNames.length, 'other unit')}.`;
}

/** Takes one context per unit. A warning that several units share has the first unit's figures. */
export function findTreatmentWarnings(contexts: readonly WarningContext[]): TreatmentWarning[] {
  const warningsByTitle = new Map<string, { message: string; unitNames: Set<string> }>();
  for (const context of contexts) {
    for (const { title, message } of WARNING_FINDERS.flatMap((findWarnings) => findWarnings(context))) {
      const warning = warningsByTitle.get(title) ?? { message, unitNames: new Set() };
      warning.unitNames.add(context.unit.name);
      warningsByTitle.set(title, warning);
    }
  }
  return Array.from(warningsByTitle, ([title, { message, unitNames }]) => ({
    title,
    message: message + describeOtherUnits([...unitNames].slice(1)),
  }));
}
