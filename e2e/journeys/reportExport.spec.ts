import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGRONOMIST, MAIN_FARM } from '../support/seed';

test("a unit's report is shared as a document and as a spray register", async ({ phone }) => {
  await phone.signIn(AGRONOMIST);
  await phone.openFarm(MAIN_FARM);
  await phone.openUnit('River terrace');
  await phone.tapControls('Actions', 'Report', 'Share report');

  const reportHtml = String(await phone.receiveSharedFile(/^PDF,/));
  expect(reportHtml).toContain('River terrace');
  expect(reportHtml).toContain('Fosetyl 80 WG');

  await phone.tapControls('Share report');
  const registerCsv = String(await phone.receiveSharedFile(/^Spray register,/));
  expect(registerCsv).toMatch(/Fosetyl 80 WG,TEST-1003,.*,2\.5,kg\/ha,10\.25,River terrace/);
  expect(registerCsv).not.toContain('North slope');
});
