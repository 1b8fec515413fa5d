import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    pendingRequests: Set<unknown>;
  }
}

/** Runs in the page before the app, and tracks its API calls and its calls to the SQLite worker. */
export function trackPendingRequests(): void {
  const requests = (window.pendingRequests = new Set());
  window.XMLHttpRequest = class extends XMLHttpRequest {
    constructor() {
      super();
      this.addEventListener('loadstart', () => requests.add(this));
      this.addEventListener('loadend', () => requests.delete(this));
    }
  };
  window.Worker = class extends Worker {
    constructor(scriptUrl: string | URL, options?: WorkerOptions) {
      super(scriptUrl, options);
      this.addEventListener('message', ({ data }) => requests.delete(data.id));
    }

    override postMessage(message: { id?: number }): void {
      if (message.id !== undefined) requests.add(message.id);
      super.postMessage(message);
    }
  };
}

function isPageIdle(stalledRequestCount: number): boolean {
  const isLoaded = (image: HTMLImageElement): boolean => image.complete || image.loading === 'lazy';
  return window.pendingRequests.size === stalledRequestCount && [...document.images].every(isLoaded);
}

/** Returns the first screenshot of an idle page that equals its predecessor. */
export async function takeStableScreenshot(page: Page, stalledRequestCount = 0): Promise<Buffer> {
  let screenshot: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousScreenshot = screenshot;
    await page.waitForFunction(isPageIdle, stalledRequestCount);
    screenshot = await page.screenshot({ animations: 'disabled' });
    expect(screenshot.equals(previousScreenshot)).toBe(true);
  }).toPass({ intervals: [100] });
  return screenshot;
}
