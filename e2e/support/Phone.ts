import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { SampleFile } from './sampleFiles';

const SWIPE_STEP_COUNT = 10;

type Name = string | RegExp;

export interface Credentials {
  email: string;
  password: string;
}

/** Drives the app's browser preview through its accessibility labels and visible text. */
export class Phone {
  constructor(readonly page: Page) {}

  getControl(label: Name): Locator {
    return this.filterActive(this.page.getByLabel(label, { exact: true }));
  }

  getText(text: Name): Locator {
    return this.filterActive(this.page.getByText(text, { exact: true }));
  }

  getCard(testId: string, text?: Name): Locator {
    return this.filterActive(this.page.getByTestId(testId)).filter({ hasText: text });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  /** Taps each control in order. Of several matches, the last one is in the topmost dialog or sheet. */
  async tapControls(...labels: Name[]): Promise<void> {
    for (const label of labels) await this.getControl(label).last().click();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getControl(label).fill(value);
  }

  async submitCredentials({ email, password }: Credentials): Promise<void> {
    await this.fillFields({ Email: email, Password: password });
    await this.tapControls('Sign in');
  }

  /** Resolves once the farm list shows the result of the first sync. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.submitCredentials(credentials);
    await expect(this.getControl('Create farm')).toBeVisible();
  }

  async openFarm(farmName: string): Promise<void> {
    await this.getCard('farm-card', farmName).click();
  }

  async openUnit(unitName: string): Promise<void> {
    await this.getCard('unit-card', unitName).click();
  }

  async selectTab(name: string): Promise<void> {
    await this.getTab(name).click();
    await expect(this.getTab(name)).toHaveAttribute('aria-selected', 'true');
  }

  /** Drags one finger across the lower half of the screen, clear of the action button. */
  async swipeScreen(direction: 'left' | 'right'): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    const distance = (direction === 'left' ? -0.8 : 0.8) * width;
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: width / 2 + distance * (step / SWIPE_STEP_COUNT - 0.5), y: 0.7 * height }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async chooseFile(buttonLabel: string, file: SampleFile): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControls(buttonLabel),
    ]);
    await chooser.setFiles(file);
  }

  /** The preview downloads the file that a phone would pass to its share sheet. */
  async receiveSharedFile(buttonLabel: Name): Promise<Buffer> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapControls(buttonLabel)]);
    return readFile(await download.path());
  }

  async setPermission(
    name: 'camera' | 'notification',
    state: 'granted' | 'denied' | 'undetermined',
  ): Promise<void> {
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: `preview.${name}Permission`,
      value: state,
    });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Delivers pushes, each of which starts a sync, until `locator` is visible. */
  async syncUntilVisible(locator: Locator): Promise<void> {
    await expect(async () => {
      await this.page.evaluate(() => dispatchEvent(new CustomEvent('push-received', { detail: {} })));
      await expect(locator).toBeVisible({ timeout: 1000 });
    }).toPass();
  }

  /** Excludes the screens and tabs that stay mounted behind the active one. */
  private filterActive(locator: Locator): Locator {
    return locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden=true] *)'));
  }
}
