import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import type { SuggestedQuestion } from './suggestedQuestions';

interface AssistantWelcomeProps {
  suggestions: readonly SuggestedQuestion[];
  onAsk: (text: string) => void;
}

export function AssistantWelcome({ suggestions, onAsk }: AssistantWelcomeProps): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        sprite="assistant"
        title="Ask about your vines"
        message="Answers draw on your risk, weather and log, and on the field guide."
      />
      <Card>
        {suggestions.map(({ text, sprite }) => (
          <ListRow key={text} title={text} sprite={sprite} onPress={() => onAsk(text)} />
        ))}
      </Card>
    </ScrollContent>
  );
}
