import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Treatment } from '../../../api/types';
import { TextField } from '../../../components/forms/TextField';
import type { DiseaseTarget } from '../../../formatting/diseases';
import { isProtectiveAgainst, matchIngredients } from '../ingredients';
import { getProductKey } from '../productTotals';
import { useRecentProducts } from '../treatmentQueries';
import { useIngredientCatalogue } from '../useIngredientCatalogue';
import type { ProductSectionProps } from './createTreatmentSchema';
import { SuggestionChips } from './SuggestionChips';
import { createBlankProductValues, createProductValues, type ProductValues } from './treatmentFormValues';

const MAX_CHIP_COUNT = 8;

/** Returns the fields of `values` that differ from `prefilledValues`. */
function pickEditedValues(values: ProductValues, prefilledValues: ProductValues): Partial<ProductValues> {
  const prefilledEntries = new Map(Object.entries(prefilledValues));
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== prefilledEntries.get(field)),
  );
}

/** Choosing or typing a product that the farm has used fills in what was saved with it last time. */
export function ProductNameField({ form, context, index }: ProductSectionProps): ReactNode {
  const { farmId, treatment, requestedDisease, formatters } = context;
  const catalogue = useIngredientCatalogue();
  const recentProducts = useRecentProducts(farmId);
  const productName = useWatch({ control: form.control, name: `products.${index}.product` });
  const [prefilledValues, setPrefilledValues] = useState(() => createBlankProductValues(requestedDisease));

  function findRecentProduct(name: string): Treatment | undefined {
    return recentProducts.find(({ product }) => getProductKey(product) === getProductKey(name));
  }

  /** Keeps the advised disease as the target if the product's recognised ingredients act on it. */
  function selectTarget({ activeIngredient, targetDisease }: Treatment): DiseaseTarget {
    const isRecognised = catalogue !== null && matchIngredients(catalogue, activeIngredient).length > 0;
    if (!isRecognised || !requestedDisease) return targetDisease;
    const retargetedProduct = { activeIngredient, targetDisease: requestedDisease };
    return isProtectiveAgainst(catalogue, retargetedProduct, requestedDisease)
      ? requestedDisease
      : targetDisease;
  }

  function getRememberedValues(name: string): ProductValues {
    const recentProduct = findRecentProduct(name);
    if (!recentProduct) return createBlankProductValues(requestedDisease);
    return { ...createProductValues(recentProduct, formatters), targetDisease: selectTarget(recentProduct) };
  }

  function prefillProduct(name: string, keptValues: Partial<ProductValues> = {}): void {
    const values = getRememberedValues(name);
    setPrefilledValues(values);
    form.setValue(
      `products.${index}`,
      { ...values, ...keptValues },
      { shouldDirty: true, shouldValidate: form.getFieldState(`products.${index}`).invalid },
    );
  }

  function handleChangeText(text: string): void {
    const isStoredProduct = treatment !== null && index === 0;
    if (isStoredProduct || findRecentProduct(text) === findRecentProduct(prefilledValues.product)) return;
    prefillProduct(text, {
      ...pickEditedValues(form.getValues(`products.${index}`), prefilledValues),
      product: text,
    });
  }

  const selectedProduct = findRecentProduct(productName);
  const advisedProducts = recentProducts.filter((product) => selectTarget(product) === requestedDisease);
  const suggestions = [...new Set([...advisedProducts, ...recentProducts])]
    .map(({ product }) => product)
    .filter((product) => selectedProduct || getProductKey(product).includes(getProductKey(productName)))
    .slice(0, MAX_CHIP_COUNT);

  return (
    <>
      <TextField
        control={form.control}
        name={`products.${index}.product`}
        label="Product"
        placeholder="Name on the label"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={handleChangeText}
      />
      <SuggestionChips
        caption="Recent"
        suggestions={suggestions}
        selectedSuggestion={selectedProduct?.product}
        onSelect={(name) => {
          Keyboard.dismiss();
          prefillProduct(name);
        }}
      />
    </>
  );
}
