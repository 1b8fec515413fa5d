import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { NumberField } from '../../../components/forms/NumberField';
import { Glyph } from '../../../components/Glyph';
import { type Option, OptionSheet } from '../../../components/OptionSheet';
import { Touchable } from '../../../components/Touchable';
import { LAYOUT } from '../../../constants/layout';
import { SPACING } from '../../../constants/spacing';
import { DOSE_QUANTITIES, type DoseUnit } from '../../../formatting/createFormatters';
import type { ProductSectionProps } from './createTreatmentSchema';

export function DoseField({ form: { control }, context, index }: ProductSectionProps): ReactNode {
  const { getUnitSymbol } = context.formatters;
  const { field: doseUnitField } = useController({ control, name: `products.${index}.doseUnit` });
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const unitSymbol = getUnitSymbol(DOSE_QUANTITIES[doseUnitField.value].dose);
  const unitOptions: Option<DoseUnit>[] = [
    { value: 'kg/ha', label: getUnitSymbol('massDose'), description: 'Powder or granules' },
    { value: 'L/ha', label: getUnitSymbol('volumeDose'), description: 'Liquid' },
  ];

  return (
    <>
      <NumberField
        control={control}
        name={`products.${index}.dose`}
        label="Dose"
        suffix={
          <Touchable
            aria-label={`Dose unit, ${unitSymbol}`}
            onPress={() => setIsUnitSheetOpen(true)}
            style={styles.unitButton}
          >
            <AppText variant="caption">{unitSymbol}</AppText>
            <Glyph name="menu-down" size={20} color="secondary" />
          </Touchable>
        }
      />
      <OptionSheet
        isVisible={isUnitSheetOpen}
        title="Dose unit"
        options={unitOptions}
        selectedValues={[doseUnitField.value]}
        onSelect={doseUnitField.onChange}
        onDismiss={() => setIsUnitSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  unitButton: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
});
