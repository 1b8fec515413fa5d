import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useApiCredentials } from '../../api/useApiCredentials';
import { useServices } from '../../services/useServices';
import { useRecords } from '../../storage/useRecords';
import { useRequestSync } from '../../sync/useRequestSync';
import {
  type ChatMessage,
  type Exchange,
  getExchangeId,
  mergeExchanges,
  pairMessages,
  type Question,
} from './exchanges';
import { removeLocalExchanges, runExchange, setDraft, useChatStore } from './useChatStore';

export interface Conversation {
  historyQuery: UseQueryResult<ChatMessage[]>;
  /** Oldest first. */
  exchanges: Exchange[];
  isStreaming: boolean;
  askQuestion: (text: string, unitId: string | null) => void;
  retryQuestion: (question: Question) => void;
  /** Moves an unanswered question back into the composer. */
  editQuestion: (question: Question) => void;
}

function editQuestion(question: Question): void {
  setDraft([question.text, useChatStore.getState().draft].filter(Boolean).join('\n'));
  removeLocalExchanges((exchange) => exchange.question === question);
}

/** The user's questions about one farm and its units. */
export function useConversation(farmId: string): Conversation {
  const { httpTransport, ids } = useServices();
  const credentials = useApiCredentials();
  const requestSync = useRequestSync();
  const historyQuery = useRecords('chatMessage', { farmId });
  const localExchanges = useChatStore((state) => state.localExchanges);
  const isStreaming = useChatStore((state) => state.streamController !== null);

  const syncedExchanges = useMemo(() => pairMessages(historyQuery.data ?? []), [historyQuery.data]);
  const exchanges = useMemo(() => {
    const farmExchanges = localExchanges.filter((exchange) => exchange.question.farmId === farmId);
    return mergeExchanges(syncedExchanges, farmExchanges);
  }, [farmId, localExchanges, syncedExchanges]);

  useEffect(() => {
    const syncedIds = new Set(syncedExchanges.map(getExchangeId));
    removeLocalExchanges((exchange) => syncedIds.has(getExchangeId(exchange)));
  }, [syncedExchanges]);

  function sendQuestion(question: Question): void {
    // The history carries the server's times; a slow device clock must not sort the question above it.
    const askedAtMs = Math.max(Date.now(), (exchanges.at(-1)?.askedAtMs ?? 0) + 1);
    // The sync stores the finished exchange, or else discovers an expired session or a lost membership.
    void runExchange(question, askedAtMs, { transport: httpTransport, credentials }).then(() =>
      requestSync(),
    );
  }

  return {
    historyQuery,
    exchanges,
    isStreaming,
    askQuestion: (text, unitId) => sendQuestion({ clientMessageId: ids.createId(), farmId, unitId, text }),
    retryQuestion: sendQuestion,
    editQuestion,
  };
}
