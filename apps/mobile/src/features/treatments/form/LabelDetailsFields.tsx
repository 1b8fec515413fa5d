import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FieldRow } from '../../../components/forms/FieldRow';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { parseDecimal } from '../../../formatting/numbers';
import { joinDetails } from '../../../formatting/text';
import { DisclosureCard } from '../../log/DisclosureCard';
import { isCopperContentMissing } from '../copperTotals';
import { useIngredientCatalogue } from '../useIngredientCatalogue';
import type { ProductSectionProps } from './createTreatmentSchema';
import type { ProductValues } from './treatmentFormValues';

const LABEL_FIELDS = ['authorisationNumber', 'copperContentPct', 'reEntryHours', 'preHarvestDays'] as const;

function summarizeLabelDetails(product: ProductValues): string {
  const summary = joinDetails([
    product.authorisationNumber && `No. ${product.authorisationNumber}`,
    product.copperContentPct && `${product.copperContentPct}% copper`,
    product.reEntryHours && `Re-entry ${product.reEntryHours}\u00a0h`,
    product.preHarvestDays && `Harvest after ${product.preHarvestDays}\u00a0d`,
  ]);
  return summary || 'Optional. Remembered for this product.';
}

export function LabelDetailsFields({ form: { control }, index }: ProductSectionProps): ReactNode {
  const catalogue = useIngredientCatalogue();
  const product = useWatch({ control, name: `products.${index}` });
  const productErrors = useFormState({ control }).errors.products?.[index];
  const needsCopperContent =
    catalogue !== null &&
    isCopperContentMissing(catalogue, {
      ...product,
      copperContentPct: parseDecimal(product.copperContentPct),
    });

  return (
    <DisclosureCard
      sprite="report"
      title="Label details"
      summary={
        needsCopperContent
          ? 'Add the copper content to track the copper limit.'
          : summarizeLabelDetails(product)
      }
      hasError={LABEL_FIELDS.some((field) => productErrors?.[field])}
    >
      <TextField
        control={control}
        name={`products.${index}.authorisationNumber`}
        label="Authorisation number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField
        control={control}
        name={`products.${index}.copperContentPct`}
        label="Copper content"
        suffix="%"
        hint={
          product.doseUnit === 'L/ha'
            ? 'As copper metal: 190 g/L is 19%.'
            : 'As copper metal: 200 g/kg is 20%.'
        }
      />
      <FieldRow minColumnWidth={112}>
        <NumberField
          control={control}
          name={`products.${index}.reEntryHours`}
          label="Re-entry"
          keypad="integer"
          suffix="hours"
        />
        <NumberField
          control={control}
          name={`products.${index}.preHarvestDays`}
          label="Pre-harvest"
          keypad="integer"
          suffix="days"
        />
      </FieldRow>
    </DisclosureCard>
  );
}
