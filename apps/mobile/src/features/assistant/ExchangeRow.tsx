import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { COLORS } from '../../constants/colors';
import { LAYOUT } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/spacing';
import { AnswerFooter } from './AnswerFooter';
import type { Exchange } from './exchanges';
import { MarkdownText } from './MarkdownText';
import { UnansweredNotice } from './UnansweredNotice';
import type { Conversation } from './useConversation';

interface ExchangeRowProps {
  exchange: Exchange;
  /** What the question was about, and when it was asked. */
  caption: string;
  conversation: Conversation;
}

export function ExchangeRow({ exchange, caption, conversation }: ExchangeRowProps): ReactNode {
  const { question, answer, status } = exchange;
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <AppText variant="caption" align="right">
          {caption}
        </AppText>
        <View style={styles.bubble}>
          <AppText variant="input" color="onPrimary" selectable>
            {question.text}
          </AppText>
        </View>
      </View>
      {answer.text ? <MarkdownText markdown={answer.text} /> : null}
      {status === 'streaming' && (
        <View accessible aria-live="polite" style={styles.progress}>
          <ActivityIndicator color={COLORS.primary} />
          <AppText color="secondary">{answer.text ? 'Writing…' : 'Reading your data…'}</AppText>
        </View>
      )}
      {status === 'complete' && <AnswerFooter answer={answer} />}
      {(status === 'stopped' || status === 'failed') && (
        <UnansweredNotice
          exchange={exchange}
          canRetry={!conversation.isStreaming}
          onRetry={() => conversation.retryQuestion(question)}
          onEdit={() => conversation.editQuestion(question)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  question: { alignSelf: 'flex-end', alignItems: 'flex-end', maxWidth: '85%', gap: SPACING.xs },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: COLORS.primary,
  },
  progress: { minHeight: LAYOUT.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
