import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { TextBox } from '../../components/forms/TextBox';
import { Glyph } from '../../components/Glyph';
import { Touchable } from '../../components/Touchable';
import { COLORS } from '../../constants/colors';
import { LAYOUT } from '../../constants/layout';
import { RADIUS, SPACING } from '../../constants/spacing';
import { formatNumber } from '../../formatting/numbers';
import type { SuggestedQuestion } from './suggestedQuestions';
import { setDraft, stopAnswer, useChatStore } from './useChatStore';

const MAX_QUESTION_LENGTH = 2000;
const MAX_INPUT_HEIGHT = 112;

interface ComposerProps {
  /** Offered while nothing is typed. */
  suggestions: readonly SuggestedQuestion[];
  isStreaming: boolean;
  onAsk: (text: string) => void;
}

export function Composer({ suggestions, isStreaming, onAsk }: ComposerProps): ReactNode {
  const draft = useChatStore((state) => state.draft);
  const text = draft.trim();
  const isTooLong = text.length > MAX_QUESTION_LENGTH;
  const isButtonEnabled = isStreaming || (text !== '' && !isTooLong);

  function sendDraft(): void {
    onAsk(text);
    setDraft('');
    Keyboard.dismiss();
  }

  return (
    <>
      {suggestions.length > 0 && !draft && !isStreaming && (
        <ChipRow isScrollable>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion.text} label={suggestion.text} onPress={() => onAsk(suggestion.text)} />
          ))}
        </ChipRow>
      )}
      {isTooLong && (
        <AppText role="alert" variant="captionStrong" color="high">
          {`Keep it to ${formatNumber(MAX_QUESTION_LENGTH, 0)} characters. This has ${formatNumber(text.length, 0)}.`}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.inputFrame}>
          <TextBox
            aria-label="Your question"
            placeholder="Ask a question"
            multiline
            numberOfLines={draft ? undefined : 1}
            value={draft}
            onChangeText={setDraft}
            isInvalid={isTooLong}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={isStreaming ? 'Stop' : 'Send'}
          disabled={!isButtonEnabled}
          onPress={isStreaming ? stopAnswer : sendDraft}
          style={[styles.button, !isButtonEnabled && styles.disabledButton]}
        >
          <Glyph
            name={isStreaming ? 'stop' : 'arrow-up'}
            color={isButtonEnabled ? 'onPrimary' : 'secondary'}
          />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  inputFrame: { flex: 1 },
  input: { minHeight: LAYOUT.touchTarget, maxHeight: MAX_INPUT_HEIGHT },
  button: {
    width: LAYOUT.controlHeight,
    height: LAYOUT.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.primary,
  },
  disabledButton: { backgroundColor: COLORS.track },
});
