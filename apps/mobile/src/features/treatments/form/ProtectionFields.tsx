import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NumberField } from '../../../components/forms/NumberField';
import { Notice } from '../../../components/Notice';
import { getDiseaseName } from '../../../formatting/diseases';
import { useNow } from '../../../formatting/useNow';
import { matchIngredients } from '../ingredients';
import { useIngredientCatalogue } from '../useIngredientCatalogue';
import { type ProductSectionProps, protectionDaysSchema } from './createTreatmentSchema';
import { describeProtection } from './describeProtection';
import { listSelectedUnits, parseDose, parseTreatedArea } from './treatmentFormValues';

export function ProtectionPreview({ form, context, index }: ProductSectionProps): ReactNode {
  const catalogue = useIngredientCatalogue();
  const now = useNow();
  const [product, appliedAt, unitIds, areas] = useWatch({
    control: form.control,
    name: [`products.${index}`, 'appliedAt', 'unitIds', 'areas'],
  });
  const protectionDays = protectionDaysSchema.safeParse(product.protectionDays).data;
  if (protectionDays === undefined || (!product.product && !product.activeIngredient)) return null;

  const areaHa = listSelectedUnits(context, unitIds).reduce(
    (sum, unit) => sum + parseTreatedArea(context, areas, unit),
    0,
  );
  const dose = parseDose(product, context.formatters);
  const { suggestedTarget, ...notice } = describeProtection(
    { ...product, appliedAt: appliedAt.toISOString(), protectionDays, dose, areaHa },
    catalogue,
    context.formatters,
    now,
  );

  return (
    <Notice
      {...notice}
      sprite={notice.tone === 'info' ? 'protection' : undefined}
      action={
        suggestedTarget && {
          label: `Target ${getDiseaseName(suggestedTarget)}`,
          onPress: () =>
            form.setValue(`products.${index}.targetDisease`, suggestedTarget, { shouldDirty: true }),
        }
      }
    />
  );
}

export function ProtectionDaysField({ form: { control }, index }: ProductSectionProps): ReactNode {
  const catalogue = useIngredientCatalogue();
  const ingredientText = useWatch({ control, name: `products.${index}.activeIngredient` });
  const [ingredient, ...otherIngredients] = catalogue ? matchIngredients(catalogue, ingredientText) : [];
  const hint =
    ingredient && otherIngredients.length === 0
      ? `${ingredient.name} typically lasts ${ingredient.typicalProtectionDays} days. The label decides.`
      : undefined;

  return (
    <NumberField
      control={control}
      name={`products.${index}.protectionDays`}
      label="Protection days"
      keypad="integer"
      suffix="days"
      hint={hint}
    />
  );
}
