import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldRow } from '../../components/forms/FieldRow';
import { PickerButton } from '../../components/forms/PickerButton';
import { TextBox } from '../../components/forms/TextBox';
import { Glyph } from '../../components/Glyph';
import { GlyphButton } from '../../components/GlyphButton';
import { type Option, OptionSheet } from '../../components/OptionSheet';
import { SPACING } from '../../constants/spacing';
import { sortByName } from '../../formatting/sorting';
import { useRecords } from '../../storage/useRecords';
import type { LogFilter } from './readLogPage';

const MAX_SEARCH_LENGTH = 100;
const ALL_UNITS_OPTION: Option<string | null> = { value: null, label: 'All units' };
const ENTITY_OPTIONS: Option<LogFilter['entity']>[] = [
  { value: null, label: 'All' },
  { value: 'treatment', label: 'Treatments' },
  { value: 'scouting', label: 'Scoutings' },
];

interface LogFilterBarProps {
  farmId: string;
  filter: LogFilter;
  offersUnits: boolean;
  onChange: (filter: LogFilter) => void;
}

export function LogFilterBar({ farmId, filter, offersUnits, onChange }: LogFilterBarProps): ReactNode {
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const units = useRecords('unit', { farmId }).data ?? [];
  const unitOptions = sortByName(units).map((unit) => ({ value: unit.id, label: unit.name }));
  const options = [ALL_UNITS_OPTION, ...unitOptions];

  function clearSearch(): void {
    Keyboard.dismiss();
    onChange({ ...filter, searchText: '' });
  }

  return (
    <View style={styles.bar}>
      <FieldRow>
        <TextBox
          aria-label="Search the log"
          placeholder="Search"
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_SEARCH_LENGTH}
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
          prefix={filter.searchText === '' && <Glyph name="magnify" size={20} color="secondary" />}
          suffix={
            filter.searchText !== '' && (
              <GlyphButton
                glyph="close"
                size={20}
                accessibilityLabel="Clear search"
                onPress={clearSearch}
                style={styles.clearButton}
              />
            )
          }
        />
        {offersUnits && units.length > 1 && (
          <PickerButton
            label="Filter by unit"
            valueText={options.find(({ value }) => value === filter.unitId)?.label ?? ''}
            onPress={() => setIsUnitSheetOpen(true)}
          />
        )}
      </FieldRow>
      <ChipRow>
        {ENTITY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={filter.entity === value}
            onPress={() => onChange({ ...filter, entity: value })}
          />
        ))}
      </ChipRow>
      <OptionSheet
        isVisible={isUnitSheetOpen}
        title="Filter by unit"
        options={options}
        selectedValues={[filter.unitId]}
        onSelect={(unitId) => onChange({ ...filter, unitId })}
        onDismiss={() => setIsUnitSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  clearButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
