import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphButton } from '../../components/GlyphButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useRecord';
import { useRecords } from '../../storage/useRecords';
import { OfflineBanner } from '../sync/OfflineBanner';
import { AssistantWelcome } from './AssistantWelcome';
import { ClearHistoryButton } from './ClearHistoryButton';
import { Composer } from './Composer';
import { ExchangeList } from './ExchangeList';
import { FARM_QUESTIONS, getUnitQuestions } from './suggestedQuestions';
import { UnitChip } from './UnitChip';
import { useConversation } from './useConversation';

export function AssistantScreen({ route, navigation }: ScreenProps<'Assistant'>): ReactNode {
  const { farmId } = route.params;
  const insets = useSafeAreaInsets();
  const conversation = useConversation(farmId);
  const units = useRecords('unit', { farmId }).data;
  const [selectedUnitId, setSelectedUnitId] = useState(route.params.unitId ?? null);
  const isUnitDeleted = units?.every((unit) => unit.id !== selectedUnitId);
  const unitId = isUnitDeleted ? null : selectedUnitId;
  const adviceState = useRecord('riskSnapshot', unitId).data?.advice.state;

  const lastExchange = conversation.exchanges.at(-1);
  const lastQuestion = lastExchange?.question;
  const suggestions = (unitId ? getUnitQuestions(adviceState) : FARM_QUESTIONS).filter(
    ({ text }) => text !== lastQuestion?.text || unitId !== lastQuestion.unitId,
  );

  function askQuestion(text: string): void {
    conversation.askQuestion(text, unitId);
  }

  function renderContent(): ReactNode {
    if (!conversation.historyQuery.data) return <QueryFallback query={conversation.historyQuery} />;
    if (!lastQuestion) return <AssistantWelcome suggestions={suggestions} onAsk={askQuestion} />;
    return <ExchangeList conversation={conversation} units={units ?? []} />;
  }

  return (
    // The open keyboard covers the bottom inset, for which the footer already has padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <Screen
        title="Assistant"
        headerRight={
          <View style={styles.headerButtons}>
            {lastQuestion && <ClearHistoryButton farmId={farmId} />}
            <GlyphButton
              glyph="book-open-page-variant-outline"
              accessibilityLabel="Field guide"
              onPress={() => navigation.navigate('ArticleList')}
            />
          </View>
        }
        footer={
          <Composer
            suggestions={lastExchange?.status === 'complete' ? suggestions : []}
            isStreaming={conversation.isStreaming}
            onAsk={askQuestion}
          />
        }
      >
        <View style={styles.context}>
          {units && <UnitChip units={units} unitId={unitId} onChange={setSelectedUnitId} />}
          <OfflineBanner />
        </View>
        {renderContent()}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  headerButtons: { flexDirection: 'row', marginRight: -SPACING.sm },
  context: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
