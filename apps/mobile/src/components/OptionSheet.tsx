import { useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ScrollView } from 'react-native';

import type { SpriteName } from '../constants/art';
import { COLORS, TONES } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/spacing';
import { AppButton } from './AppButton';
import { BottomSheet } from './BottomSheet';
import { Glyph, type GlyphName } from './Glyph';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  sprite?: SpriteName;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Keeps the sheet open after a selection, and shows checkboxes and a Done button. */
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
  /** Shown above the options. */
  children?: ReactNode;
}

function getSelectionGlyph(isMultiple: boolean, isSelected: boolean): GlyphName {
  if (isMultiple) return isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return isSelected ? 'radiobox-marked' : 'radiobox-blank';
}

export function OptionSheet<Value>({
  isVisible,
  title,
  options,
  selectedValues,
  isMultiple = false,
  onSelect,
  onDismiss,
  children,
}: OptionSheetProps<Value>): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToOption({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y - 3 * layout.height), animated: false });
  }

  function selectOption(value: Value): void {
    onSelect(value);
    if (!isMultiple) onDismiss();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onDismiss={onDismiss}
      scrollViewRef={scrollViewRef}
      footer={isMultiple && <AppButton label="Done" onPress={onDismiss} />}
    >
      {children}
      {options.map(({ value, label, description, sprite }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={label}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={() => selectOption(value)}
            onLayout={isSelected && !isMultiple ? scrollToOption : undefined}
            style={[styles.option, isSelected && styles.selected]}
          >
            <ListRow
              title={label}
              subtitle={description}
              sprite={sprite}
              trailing={
                <Glyph
                  name={getSelectionGlyph(isMultiple, isSelected)}
                  color={isSelected ? 'primary' : 'secondary'}
                />
              }
            />
          </Touchable>
        );
      })}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.primary, backgroundColor: TONES.low.surface },
});
