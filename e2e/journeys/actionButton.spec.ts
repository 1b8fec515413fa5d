import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { MAIN_FARM, OWNER } from '../support/seed';

const SWIPES = [
  { startTestId: 'alert-card', direction: 'left', expectedTab: 'Log' },
  { startTestId: 'log-entry', direction: 'right', expectedTab: 'Alerts' },
  { startTestId: 'alert-card', direction: 'right', expectedTab: 'Units' },
] as const;

test('acceptance 7: the action button keeps its three actions across swipes', async ({ phone }) => {
  await phone.signIn(OWNER);
  await phone.openFarm(MAIN_FARM);
  await phone.selectTab('Alerts');

  for (const { startTestId, direction, expectedTab } of SWIPES) {
    // A trial tap waits until the tab has its content and has stopped moving.
    await phone.getCard(startTestId).first().tap({ trial: true });
    await phone.swipeScreen(direction);
    await expect(phone.getTab(expectedTab)).toHaveAttribute('aria-selected', 'true');

    await phone.tapControls('Actions');
    for (const label of ['Treatment', 'Scouting', 'Report']) {
      await expect(phone.getControl(label)).toBeInViewport();
    }
    await phone.tapControls('Actions');
    await expect(phone.getControl('Report')).toBeHidden();
  }
});
