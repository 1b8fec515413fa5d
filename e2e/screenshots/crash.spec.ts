import { test } from './fixtures';

/** Runs in the page before the app. The preview's SQLite needs a worker, so the database fails to open. */
function breakDatabase(): void {
  Reflect.deleteProperty(window, 'Worker');
  // The preview's crash reporter would raise the error as uncaught, which fails any test.
  window.reportError = () => undefined;
}

test('crash recovery', async ({ page, captureScreen }) => {
  await page.addInitScript(breakDatabase);
  await page.reload();
  await captureScreen('crash-recovery', { expectedText: 'Restart RowRose' });
});
