import type { AssistantAnswer } from '../../api/assistantStream';
import type { EntityRecords } from '../../api/types';
import { getEpochMs } from '../../formatting/dates';

export type ChatMessage = EntityRecords['chatMessage'];

export interface Question {
  clientMessageId: string;
  farmId: string | null;
  unitId: string | null;
  text: string;
}

/** A question with as much of its answer as has arrived. */
export interface Exchange {
  question: Question;
  askedAtMs: number;
  answer: AssistantAnswer;
  status: 'streaming' | 'complete' | 'stopped' | 'failed';
  /** The cause, when `status` is "failed". */
  error?: unknown;
}

export function getExchangeId(exchange: Exchange): string {
  return exchange.question.clientMessageId;
}

/** Pairs the synced messages. A question whose answer is on a later sync page is left out until then. */
export function pairMessages(messages: readonly ChatMessage[]): Exchange[] {
  const answers = messages.filter((message) => message.role === 'assistant');
  const answersById = new Map(answers.map((answer) => [answer.clientMessageId, answer]));

  return messages.flatMap((question): Exchange[] => {
    const answer = answersById.get(question.clientMessageId);
    if (question.role !== 'user' || !answer) return [];
    return [{ question, askedAtMs: getEpochMs(question.createdAt), answer, status: 'complete' }];
  });
}

/** Returns both lists oldest first. A synced exchange replaces the local one with its id. */
export function mergeExchanges(synced: readonly Exchange[], local: readonly Exchange[]): Exchange[] {
  const exchangesById = new Map([...local, ...synced].map((exchange) => [getExchangeId(exchange), exchange]));
  return [...exchangesById.values()].sort((first, second) => first.askedAtMs - second.askedAtMs);
}
