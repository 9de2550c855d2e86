import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { Page, Request } from 'playwright-core';
import { LOCAL_DIRECTORY } from '../../../dev/paths';

const MAX_CAPTURE_COUNT = 12;
const CAPTURE_INTERVAL_MS = 150;

/** Returns a function that saves .local/screenshots/<name>.png once `page` is idle. */
export function createScreenshotSaver(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  return async function saveScreenshot(name: string): Promise<string> {
    const filePath = path.join(LOCAL_DIRECTORY, 'screenshots', `${name}.png`);
    let previousImage: Buffer | undefined;
    // A spinner never stops changing, so the number of captures is limited.
    for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
      const image = await page.screenshot({ path: filePath });
      if (pendingRequests.size === 0 && previousImage?.equals(image)) {
        break;
      }
      previousImage = image;
      await delay(CAPTURE_INTERVAL_MS);
    }
    return filePath;
  };
}
