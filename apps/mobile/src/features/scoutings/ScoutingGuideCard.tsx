import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { DiseaseTarget } from '../../formatting/diseases';
import { DisclosureCard } from '../log/DisclosureCard';
import { SAMPLING_INSTRUCTIONS, SCOUTING_GUIDES } from './scoutingGuides';

export function ScoutingGuideCard({ disease }: { disease: DiseaseTarget }): ReactNode {
  const { sprite, summary, sections } = SCOUTING_GUIDES[disease];
  return (
    <DisclosureCard sprite={sprite} title="What to look for" summary={summary}>
      {[...sections, { heading: 'How to count', description: SAMPLING_INSTRUCTIONS }].map(
        ({ heading, description }) => (
          <View key={heading} accessible>
            <AppText variant="label" color="primary">
              {heading}
            </AppText>
            <AppText>{description}</AppText>
          </View>
        ),
      )}
    </DisclosureCard>
  );
}
