import { compareDesc, isBefore } from 'date-fns';

import type { Schemas, Treatment } from '../../../api/types';
import { formatCount } from '../../../formatting/text';
import { getSeasonYear } from '../getSeasonYear';
import { type IngredientCatalogue, isProtectiveAgainst, matchIngredients } from '../ingredients';
import { isSameSpray } from './isSameSpray';
import type { TreatmentDraft, TreatmentWarning, WarningContext } from './WarningContext';

type ResistanceGroup = Schemas['ResistanceGroup'];

function listResistanceGroups(
  catalogue: IngredientCatalogue,
  { activeIngredient }: TreatmentDraft,
): ResistanceGroup[] {
  const ingredients = matchIngredients(catalogue, activeIngredient);
  return catalogue.resistanceGroups.filter(({ fracCodes }) =>
    ingredients.some(({ fracCode }) => fracCodes.includes(fracCode)),
  );
}

/** Groups tank mixes and the passes over parts of a unit into sprays, newest first. */
function groupIntoSprays(treatments: readonly Treatment[]): Treatment[][] {
  const sprays: [Treatment, ...Treatment[]][] = [];
  for (const treatment of [...treatments].sort((first, second) =>
    compareDesc(first.appliedAt, second.appliedAt),
  )) {
    const spray = sprays.at(-1);
    if (spray && isSameSpray(spray[0].appliedAt, treatment.appliedAt)) spray.push(treatment);
    else sprays.push([treatment]);
  }
  return sprays;
}

export function findResistanceWarnings(context: WarningContext): TreatmentWarning[] {
  const { unit, appliedAt, drafts, history, catalogue } = context;
  const seasonYear = getSeasonYear(appliedAt, unit.lat);
  const otherSprays = groupIntoSprays(
    history.filter(
      (treatment) =>
        getSeasonYear(treatment.appliedAt, unit.lat) === seasonYear &&
        !isSameSpray(treatment.appliedAt, appliedAt),
    ),
  );

  function findGroupWarnings(group: ResistanceGroup, draft: TreatmentDraft): TreatmentWarning[] {
    const groupSprays = otherSprays.filter((spray) =>
      spray.some((treatment) => listResistanceGroups(catalogue, treatment).includes(group)),
    );
    if (groupSprays.length >= group.seasonLimit) {
      const message = `This makes ${groupSprays.length + 1} this season on ${unit.name}. To avoid resistance, keep to ${formatCount(group.seasonLimit, 'spray')}.`;
      return [{ title: `Too many ${group.name} sprays`, message }];
    }

    // A spray against another disease does not count as an alternation.
    const previousSpray = otherSprays.find((spray) =>
      spray.some(
        (treatment) =>
          isBefore(treatment.appliedAt, appliedAt) &&
          isProtectiveAgainst(catalogue, treatment, draft.targetDisease),
      ),
    );
    if (previousSpray && groupSprays.includes(previousSpray)) {
      const message = `The last spray on ${unit.name} had the same mode of action. Alternate to avoid resistance.`;
      return [{ title: `${group.name} twice in a row`, message }];
    }
    return [];
  }

  return drafts.flatMap((draft) =>
    listResistanceGroups(catalogue, draft).flatMap((group) => findGroupWarnings(group, draft)),
  );
}
