import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAssistant } from '../../../test/createFakeAssistant';
import type { TestDeviceOptions } from '../../../test/createTestDevice';
import { buildArticleLibrary } from '../../../test/factories/articleLibrary';
import { buildChatMessages } from '../../../test/factories/chatMessage';
import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { buildRiskSnapshot, buildSprayAdvice } from '../../../test/factories/riskSnapshot';
import { buildUnit } from '../../../test/factories/unit';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { useSessionStore } from '../../stores/useSessionStore';
import { useChatStore } from './useChatStore';

const UNAVAILABLE_TEXT = 'Assistant unavailable, try again';
const QUESTION_TEXT = 'Will it rain enough to infect?';
const HISTORY = buildChatMessages('When do I spray?', 'Before the **rain**.', {
  sourceArticleIds: ['spray-timing'],
});
const UNIT_PARAMS = { farmId: 'farm-1', unitId: 'unit-1' };

async function openAssistant({ records, ...options }: TestDeviceOptions = {}) {
  const app = await renderApp({
    records: {
      farm: [buildFarm()],
      membership: [buildMembership()],
      unit: [buildUnit({ name: 'North slope' })],
      articleLibrary: [buildArticleLibrary()],
      ...records,
    },
    ...options,
  });
  const assistant = createFakeAssistant();
  app.services.httpTransport.fetchStream = assistant.fetchStream;
  await screen.findByText('Your farms');
  await app.navigate('Assistant', UNIT_PARAMS);
  return { ...app, assistant };
}

async function askQuestion(text = QUESTION_TEXT) {
  await fillField('Your question', text);
  await pressButton('Send');
}

it('asks about the unit and shows the answer as it streams', async () => {
  const { assistant } = await openAssistant();

  await askQuestion();
  await act(async () => assistant.sendText('Yes, **14 mm**'));

  expect(screen.getByText('Yes, 14 mm')).toBeOnTheScreen();
  expect(assistant.getQuestions()).toMatchObject([{ text: QUESTION_TEXT, ...UNIT_PARAMS }]);
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
});

it('acceptance 10: a service error shows "Assistant unavailable" and keeps the question', async () => {
  const { assistant, services } = await openAssistant();
  await askQuestion();

  await act(async () => assistant.sendText('Do not'));
  await act(async () => assistant.sendError());

  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(QUESTION_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Do not')).toBeNull();
  expect(services.crashReporter.reportedErrors).toEqual([]);
});

it('keeps a question asked offline after leaving the screen', async () => {
  const { assistant, navigate } = await openAssistant({ isOnline: false });
  assistant.status = null;
  await askQuestion();

  await pressButton('Back');
  await navigate('Assistant', UNIT_PARAMS);

  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(QUESTION_TEXT)).toBeOnTheScreen();
});

it('shows a retried question once, also after it has synced', async () => {
  const { assistant, server } = await openAssistant();
  await askQuestion();
  await act(async () => assistant.closeStream());

  await pressButton('Try again');
  const [firstQuestion, secondQuestion] = assistant.getQuestions();
  const clientMessageId = String(firstQuestion?.clientMessageId);
  server.putRecords({ chatMessage: buildChatMessages(QUESTION_TEXT, 'Yes.', { clientMessageId }) });
  await act(async () => assistant.sendDone({ text: 'Yes.' }));
  await waitFor(() => expect(useChatStore.getState().localExchanges).toEqual([]));

  expect(secondQuestion).toEqual(firstQuestion);
  expect(screen.getAllByText(QUESTION_TEXT)).toHaveLength(1);
  expect(screen.getAllByText('Yes.')).toHaveLength(1);
  expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
});

it('moves a failed question back into the composer without overwriting the draft', async () => {
  const { assistant } = await openAssistant();
  assistant.status = 503;
  await askQuestion();
  await fillField('Your question', 'Tonight?');

  await pressButton('Edit question');

  expect(screen.getByLabelText('Your question')).toHaveProp('value', `${QUESTION_TEXT}\nTonight?`);
  expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
});

it('says when the question limit is the cause', async () => {
  const { assistant } = await openAssistant();
  assistant.status = 429;

  await askQuestion();

  expect(await screen.findByText('You have reached the limit of questions for now.')).toBeOnTheScreen();
});

it('stops an answer and keeps what has arrived', async () => {
  const { assistant } = await openAssistant();
  await askQuestion();
  await act(async () => assistant.sendText('Probably'));

  await pressButton('Stop');

  expect(await screen.findByText('You stopped this answer.')).toBeOnTheScreen();
  expect(screen.getByText('Probably')).toBeOnTheScreen();
  expect(assistant.requests[0]?.signal.aborted).toBe(true);
});

it('marks an answer that reached the length limit', async () => {
  const { assistant } = await openAssistant();
  await askQuestion();

  await act(async () => assistant.sendDone({ text: 'Spray unless', isTruncated: true }));

  expect(screen.getByText('This answer was cut short. Ask for the rest.')).toBeOnTheScreen();
});

it('refuses a question over 2,000 characters without cutting it', async () => {
  const { assistant } = await openAssistant();

  await askQuestion('x'.repeat(2001));

  expect(screen.getByText('Keep it to 2,000 characters. This has 2,001.')).toBeOnTheScreen();
  expect(assistant.requests).toEqual([]);
});

it("suggests questions that fit the unit's advice", async () => {
  await openAssistant({ records: { riskSnapshot: [buildRiskSnapshot({ advice: buildSprayAdvice() })] } });

  expect(await screen.findByText('What is the best time to spray?')).toBeOnTheScreen();
});

it('asks a suggested question about the whole farm after the chip changes', async () => {
  const { assistant } = await openAssistant();

  await pressButton('Ask about, North slope');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Whole farm' }));
  await pressButton('Which units need attention first?');

  expect(assistant.getQuestions()).toMatchObject([
    { text: 'Which units need attention first?', farmId: 'farm-1', unitId: null },
  ]);
});

it("shows only this farm's history while offline", async () => {
  const chatMessage = [
    ...buildChatMessages('When do I prune?', 'Winter.', { farmId: 'farm-2', unitId: null }),
    ...HISTORY,
  ];

  await openAssistant({ records: { chatMessage }, isOnline: false });

  expect(await screen.findByText('Before the rain.')).toBeOnTheScreen();
  expect(screen.queryByText('When do I prune?')).toBeNull();
});

it('opens a source under an answer', async () => {
  await openAssistant({ records: { chatMessage: HISTORY } });

  await pressButton('When to spray');

  expect(await screen.findByText('Choose a calm, dry hour.')).toBeOnTheScreen();
});

it('opens any article from the field guide while offline', async () => {
  await openAssistant({ isOnline: false });

  await pressButton('Field guide');
  await pressButton('Downy mildew');

  expect(await screen.findByText('Look for oil spots.')).toBeOnTheScreen();
});

it('copies an answer', async () => {
  const { services } = await openAssistant({ records: { chatMessage: HISTORY } });

  await pressButton('Copy answer');

  expect(await screen.findByText('Answer copied')).toBeOnTheScreen();
  expect(services.clipboard.copiedTexts).toEqual(['Before the **rain**.']);
});

it('clears the history after a confirmation', async () => {
  const { server } = await openAssistant({ records: { chatMessage: HISTORY } });
  server.setRoute('DELETE /farms/farm-1/chat-messages', () => {
    HISTORY.forEach((message) => server.deleteRecord('chatMessage', message.id));
    return { status: 204 };
  });

  await pressButton('Clear history');
  await pressButton('Clear', 'dialog');

  expect(await screen.findByText('Ask about your vines')).toBeOnTheScreen();
});

it('leaves no chat text and no open stream for the next session', async () => {
  const { assistant } = await openAssistant();
  await askQuestion();
  await fillField('Your question', 'Tonight?');

  await act(async () => useSessionStore.setState({ session: null }));

  expect(useChatStore.getState()).toEqual({ localExchanges: [], draft: '', streamController: null });
  expect(assistant.requests[0]?.signal.aborted).toBe(true);
});
