import type { ReactNode } from 'react';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FieldRow } from '../../../components/forms/FieldRow';
import { DISEASE_OPTIONS } from '../../log/logEntrySchemas';
import type { ProductSectionProps } from './createTreatmentSchema';
import { DoseField } from './DoseField';
import { IngredientField } from './IngredientField';
import { LabelDetailsFields } from './LabelDetailsFields';
import { ProductNameField } from './ProductNameField';
import { ProtectionDaysField, ProtectionPreview } from './ProtectionFields';

interface ProductFieldsProps extends ProductSectionProps {
  /** Shown beside the dose. */
  areaField: ReactNode;
}

export function ProductFields({ areaField, ...sectionProps }: ProductFieldsProps): ReactNode {
  return (
    <>
      <ProductNameField {...sectionProps} />
      <IngredientField {...sectionProps} />
      <FieldRow minColumnWidth={150}>
        <DoseField {...sectionProps} />
        {areaField}
      </FieldRow>
      <ChoiceField
        control={sectionProps.form.control}
        name={`products.${sectionProps.index}.targetDisease`}
        label="Target disease"
        options={DISEASE_OPTIONS}
      />
      <ProtectionPreview {...sectionProps} />
      <ProtectionDaysField {...sectionProps} />
      <LabelDetailsFields {...sectionProps} />
    </>
  );
}
