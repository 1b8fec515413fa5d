import { create } from 'zustand';

import {
  type AssistantAnswer,
  type AssistantStreamOptions,
  streamAssistantAnswer,
} from '../../api/assistantStream';
import { useSessionStore } from '../../stores/useSessionStore';
import { type Exchange, getExchangeId, type Question } from './exchanges';

const EMPTY_ANSWER: AssistantAnswer = { text: '', sourceArticleIds: [], isTruncated: false };

interface ChatState {
  /** The exchanges that are not in the synced history: streaming, stopped, failed or just completed. */
  localExchanges: Exchange[];
  draft: string;
  /** Non-null while an answer streams. */
  streamController: AbortController | null;
}

/** Outlives the screen, so that leaving it loses neither typed text nor a running answer. */
export const useChatStore = create<ChatState>(() => ({
  localExchanges: [],
  draft: '',
  streamController: null,
}));

useSessionStore.subscribe(({ session }, { session: previousSession }) => {
  if (session?.id === previousSession?.id) return;
  stopAnswer();
  useChatStore.setState(useChatStore.getInitialState());
});

export function setDraft(draft: string): void {
  useChatStore.setState({ draft });
}

export function stopAnswer(): void {
  useChatStore.getState().streamController?.abort();
}

export function removeLocalExchanges(isRemoved: (exchange: Exchange) => boolean): void {
  useChatStore.setState(({ localExchanges }) => ({
    localExchanges: localExchanges.filter((exchange) => !isRemoved(exchange)),
  }));
}

/** Streams the answer into `localExchanges`, replacing an earlier attempt. Does nothing while another streams. */
export async function runExchange(
  question: Question,
  askedAtMs: number,
  connection: Pick<AssistantStreamOptions, 'transport' | 'credentials'>,
): Promise<void> {
  if (useChatStore.getState().streamController) return;

  const streamController = new AbortController();
  const isThisExchange = (exchange: Exchange): boolean =>
    getExchangeId(exchange) === question.clientMessageId;

  function updateExchange(changes: Partial<Exchange>): void {
    useChatStore.setState(({ localExchanges }) => ({
      localExchanges: localExchanges.map((exchange) =>
        isThisExchange(exchange) ? { ...exchange, ...changes } : exchange,
      ),
    }));
  }

  removeLocalExchanges(isThisExchange);
  useChatStore.setState(({ localExchanges }) => ({
    localExchanges: [...localExchanges, { question, askedAtMs, answer: EMPTY_ANSWER, status: 'streaming' }],
    streamController,
  }));
  try {
    const answer = await streamAssistantAnswer({
      ...connection,
      question,
      signal: streamController.signal,
      onText: (text) => updateExchange({ answer: { ...EMPTY_ANSWER, text } }),
    });
    updateExchange({ status: 'complete', answer });
  } catch (error) {
    // The text of a broken stream is dropped: half of a spray explanation can say the opposite of the whole.
    updateExchange(
      streamController.signal.aborted
        ? { status: 'stopped' }
        : { status: 'failed', answer: EMPTY_ANSWER, error },
    );
  } finally {
    useChatStore.setState({ streamController: null });
  }
}
