import { buildChatMessages } from '../../../test/factories/chatMessage';
import { mergeExchanges, pairMessages } from './exchanges';

it('leaves out a question whose answer has not synced yet', () => {
  expect(pairMessages(buildChatMessages('Spray?', 'No.').slice(0, 1))).toEqual([]);
});

it('orders synced and local exchanges by the time of the question', () => {
  const synced = pairMessages([
    ...buildChatMessages('Third', 'Yes.', { createdAt: '2026-06-03T08:00:00Z' }),
    ...buildChatMessages('First', 'Yes.', { createdAt: '2026-06-01T08:00:00Z' }),
  ]);
  const local = pairMessages(buildChatMessages('Second', 'Yes.', { createdAt: '2026-06-02T08:00:00Z' }));

  expect(mergeExchanges(synced, local).map(({ question }) => question.text)).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

it('replaces a local exchange with its synced copy', () => {
  const synced = pairMessages(buildChatMessages('Spray?', 'Not today.'));
  const local = pairMessages(buildChatMessages('Spray?', 'Not'));

  expect(mergeExchanges(synced, local).map(({ answer }) => answer.text)).toEqual(['Not today.']);
});
