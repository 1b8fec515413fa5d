import { GROWER_FARM, GROWER_UNIT, createGrower } from '../support/createGrower';
import { test } from './fixtures';

const QUESTION = 'When does downy mildew infect?';

test('assistant and field guide', async ({ phone, page, captureScreen }) => {
  await phone.signIn(await createGrower());
  await phone.openFarm(GROWER_FARM);
  await phone.openUnit(GROWER_UNIT);
  await phone.tapControls('Ask');
  await captureScreen('assistant-empty');

  const serverFailure = Promise.withResolvers<void>();
  await page.route(
    '**/assistant',
    (route) => serverFailure.promise.then(() => route.fulfill({ status: 503 })),
    { times: 1 },
  );
  await phone.fillFields({ 'Your question': QUESTION });
  await phone.tapControls('Send');
  await captureScreen('assistant-loading', { expectedText: 'Reading your data…' });
  serverFailure.resolve();
  await captureScreen('assistant-error', { expectedText: 'Try again' });
  await phone.tapControls('Try again');
  await phone.getText('Sources').waitFor();
  await captureScreen('assistant', { topText: /Today, / });

  await phone.tapControls('Field guide');
  await captureScreen('field-guide');
  await phone
    .getControl(/downy mildew/i)
    .first()
    .click();
  await captureScreen('field-guide-article');
});
