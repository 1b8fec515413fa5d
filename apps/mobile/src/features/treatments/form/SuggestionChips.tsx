import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';

interface SuggestionChipsProps {
  caption: string;
  suggestions: readonly string[];
  selectedSuggestion?: string;
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({
  caption,
  suggestions,
  selectedSuggestion,
  onSelect,
}: SuggestionChipsProps): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow isScrollable>
      <AppText variant="caption">{caption}</AppText>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === selectedSuggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
