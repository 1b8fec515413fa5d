import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssistantAnswer } from '../../api/assistantStream';
import { AppText } from '../../components/AppText';
import { GlyphButton } from '../../components/GlyphButton';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/useSnackbar';
import { useServices } from '../../services/useServices';
import { useErrorSnackbar } from '../sync/useErrorSnackbar';
import { SourceList } from './SourceList';

/** What follows a complete answer. */
export function AnswerFooter({ answer }: { answer: AssistantAnswer }): ReactNode {
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  function copyAnswer(): void {
    clipboard.copyText(answer.text).then(() => showSnackbar('Answer copied'), showError);
  }

  return (
    <>
      {answer.isTruncated && <Notice tone="medium" message="This answer was cut short. Ask for the rest." />}
      <SourceList articleIds={answer.sourceArticleIds} />
      <View style={styles.row}>
        <AppText variant="caption" style={styles.disclaimer}>
          AI can be wrong. The label comes first.
        </AppText>
        <GlyphButton glyph="content-copy" size={20} accessibilityLabel="Copy answer" onPress={copyAnswer} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  disclaimer: { flex: 1 },
});
