import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/Notice';
import { type ActiveIngredient, matchIngredients } from '../ingredients';
import { useIngredientCatalogue } from '../useIngredientCatalogue';
import type { ProductSectionProps } from './createTreatmentSchema';
import { applyIngredientSuggestion, suggestIngredients } from './suggestIngredients';
import { SuggestionChips } from './SuggestionChips';

const MOBILITY_LABELS: Record<ActiveIngredient['mobility'], string> = {
  contact: 'Contact',
  penetrant: 'Penetrant',
  systemic: 'Systemic',
};

function describeMobility([ingredient, ...otherIngredients]: readonly ActiveIngredient[]):
  string | undefined {
  if (!ingredient) return undefined;
  return otherIngredients.length > 0 ? 'Mixture' : MOBILITY_LABELS[ingredient.mobility];
}

export function IngredientField({ form, index }: ProductSectionProps): ReactNode {
  const name = `products.${index}.activeIngredient` as const;
  const catalogue = useIngredientCatalogue();
  const [text, target] = useWatch({ control: form.control, name: [name, `products.${index}.targetDisease`] });
  // Suggestions stay after a blur, which precedes the press on a chip.
  const [wasFocused, setWasFocused] = useState(false);

  const ingredients = catalogue ? matchIngredients(catalogue, text) : [];
  const hasText = text.trim() !== '';
  const suggestions = catalogue && (wasFocused || hasText) ? suggestIngredients(catalogue, text, target) : [];
  const isUnrecognised =
    catalogue !== null && hasText && ingredients.length === 0 && suggestions.length === 0;

  return (
    <>
      <TextField
        control={form.control}
        name={name}
        label="Active ingredient"
        placeholder="Join several with +"
        hint={
          isUnrecognised && target !== 'other'
            ? 'Not in our list, so it counts against the target disease only.'
            : undefined
        }
        suffix={describeMobility(ingredients)}
        autoCorrect={false}
        onFocus={() => setWasFocused(true)}
      />
      <SuggestionChips
        caption="Known"
        suggestions={suggestions}
        onSelect={(suggestion) =>
          form.setValue(name, applyIngredientSuggestion(text, suggestion), { shouldDirty: true })
        }
      />
      {ingredients
        .filter((ingredient) => ingredient.withdrawnInEu)
        .map((ingredient) => (
          <Notice
            key={ingredient.name}
            tone="medium"
            title={`${ingredient.name} is withdrawn in the EU`}
            message="Check that it is allowed where you farm."
          />
        ))}
    </>
  );
}
