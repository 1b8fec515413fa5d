import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { VineyardUnit } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Glyph } from '../../components/Glyph';
import { type Option, OptionSheet } from '../../components/OptionSheet';
import { Sprite } from '../../components/Sprite';
import { Touchable } from '../../components/Touchable';
import { COLORS } from '../../constants/colors';
import { getGrowthPhase } from '../../constants/growthStages';
import { LAYOUT } from '../../constants/layout';
import { SPACING } from '../../constants/spacing';
import { sortByName } from '../../formatting/sorting';

export const WHOLE_FARM_LABEL = 'Whole farm';

const FARM_OPTION: Required<Option<null>> = {
  value: null,
  label: WHOLE_FARM_LABEL,
  description: 'A summary of its units',
  sprite: 'location',
};

interface UnitChipProps {
  units: readonly VineyardUnit[];
  /** Null is the whole farm. */
  unitId: string | null;
  onChange: (unitId: string | null) => void;
}

/** Shows and changes what the next question is about. */
export function UnitChip({ units, unitId, onChange }: UnitChipProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const unitOptions = sortByName(units).map((unit) => ({
    value: unit.id,
    label: unit.name,
    description: unit.variety,
    sprite: getGrowthPhase(unit.bbchStage).sprite,
  }));
  const { label, sprite } = unitOptions.find((option) => option.value === unitId) ?? FARM_OPTION;

  return (
    <>
      <Touchable
        aria-label={`Ask about, ${label}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.chip}
      >
        <Sprite name={sprite} size={24} />
        <AppText variant="label" color="primary" style={styles.label}>
          {label}
        </AppText>
        <Glyph name="chevron-down" size={20} />
      </Touchable>
      <OptionSheet<string | null>
        isVisible={isSheetVisible}
        title="Ask about"
        options={[FARM_OPTION, ...unitOptions]}
        selectedValues={[unitId]}
        onSelect={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: LAYOUT.touchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: LAYOUT.touchTarget / 2,
    backgroundColor: COLORS.track,
  },
  label: { flexShrink: 1 },
});
