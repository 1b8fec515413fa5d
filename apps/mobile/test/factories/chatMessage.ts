import type { EntityRecords } from '../../src/api/types';

type ChatMessage = EntityRecords['chatMessage'];

/** Returns a question and its answer, as the server stores them. */
export function buildChatMessages(
  questionText: string,
  answerText: string,
  overrides: Partial<ChatMessage> = {},
): ChatMessage[] {
  const sharedFields = {
    userId: 'user-1',
    farmId: 'farm-1',
    unitId: 'unit-1',
    clientMessageId: questionText,
    sourceArticleIds: [],
    isTruncated: false,
    createdAt: '2026-06-03T08:00:00Z',
    ...overrides,
  };
  return [
    { ...sharedFields, id: `${sharedFields.clientMessageId}-question`, role: 'user', text: questionText },
    { ...sharedFields, id: `${sharedFields.clientMessageId}-answer`, role: 'assistant', text: answerText },
  ];
}
