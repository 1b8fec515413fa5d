import { Fragment, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { AppButton } from '../../../components/AppButton';
import { Card } from '../../../components/Card';
import { GlyphButton } from '../../../components/GlyphButton';
import { SectionHeader } from '../../../components/SectionHeader';
import type { TreatmentSectionProps } from './createTreatmentSchema';
import { ProductFields } from './ProductFields';
import { TreatedAreaField } from './TreatedAreaField';
import { createBlankProductValues, listSelectedUnits } from './treatmentFormValues';

/** The products of one application, and the area that it covers on each unit. */
export function TankMixFields(sectionProps: TreatmentSectionProps): ReactNode {
  const { form, context } = sectionProps;
  const { fields: products, append, remove } = useFieldArray({ control: form.control, name: 'products' });
  const units = listSelectedUnits(context, useWatch({ control: form.control, name: 'unitIds' }));
  const isTankMix = products.length > 1;
  const inlineAreaUnit = units.length === 1 && !isTankMix ? units[0] : undefined;

  return (
    <>
      {products.map(({ id }, index) => (
        <Fragment key={id}>
          {isTankMix && (
            <SectionHeader
              title={`Product ${index + 1}`}
              accessory={
                <GlyphButton
                  glyph="trash-can-outline"
                  accessibilityLabel={`Remove product ${index + 1}`}
                  onPress={() => remove(index)}
                />
              }
            />
          )}
          <ProductFields
            {...sectionProps}
            index={index}
            areaField={
              inlineAreaUnit && (
                <TreatedAreaField {...sectionProps} unit={inlineAreaUnit} label="Treated area" />
              )
            }
          />
        </Fragment>
      ))}
      <AppButton
        variant="secondary"
        isCompact
        glyph="plus"
        label="Add another product"
        onPress={() => append(createBlankProductValues(context.requestedDisease), { shouldFocus: false })}
      />
      {units.length > 0 && !inlineAreaUnit && (
        <Card title="Treated area">
          {units.map((unit) => (
            <TreatedAreaField key={unit.id} {...sectionProps} unit={unit} label={unit.name} />
          ))}
        </Card>
      )}
    </>
  );
}
