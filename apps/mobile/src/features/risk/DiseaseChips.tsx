import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { LEVEL_LABELS } from '../../components/LevelBadge';
import { LevelBars } from '../../components/LevelBars';
import { COLORS, TONES } from '../../constants/colors';
import { getDiseaseLabel, type Disease } from '../../formatting/diseases';
import { getDisplayLevel, getLevelTone } from './displayLevel';
import type { RiskAssessment } from './types';

interface DiseaseChipsProps {
  assessments: readonly RiskAssessment[];
  selectedDisease: Disease;
  now: Date;
  onSelect: (disease: Disease) => void;
}

export function DiseaseChips({ assessments, selectedDisease, now, onSelect }: DiseaseChipsProps): ReactNode {
  return (
    <ChipRow isScrollable>
      {assessments.map((assessment) => {
        const { disease } = assessment;
        const level = getDisplayLevel(assessment);
        const isSelected = disease === selectedDisease;
        const barColor = isSelected ? COLORS.onPrimary : TONES[getLevelTone(assessment, now)].solid;
        return (
          <Chip
            key={disease}
            role="radio"
            label={getDiseaseLabel(disease)}
            accessibilityLabel={`${getDiseaseLabel(disease)}, ${LEVEL_LABELS[level]}`}
            icon={<LevelBars level={level} color={barColor} />}
            isSelected={isSelected}
            onPress={() => onSelect(disease)}
          />
        );
      })}
    </ChipRow>
  );
}
