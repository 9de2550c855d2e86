import type { Browser, Page, ViewportSize } from 'playwright-core';
import { BLANK_PAGE_PATH } from './app-server';

/** Where these exist, React reports every element and render to DevTools. */
const DISABLE_PROFILING_SCRIPT =
  'delete console.createTask; delete console.timeStamp;';

interface PageOptions {
  viewport: ViewportSize;
  timezoneId: string;
}

export type PagePool = ReturnType<typeof createPagePool>;

function clearStorage(page: Page): Promise<void> {
  return page.evaluate(async () => {
    localStorage.clear();
    // A later `open` waits for the deletion.
    for (const { name = '' } of await indexedDB.databases()) {
      indexedDB.deleteDatabase(name);
    }
  });
}

/**
 * Lends pages, each in its own browser context. A page that is used again keeps
 * its renderer process with the compiled bundle, which halves a test's CPU time.
 */
export function createPagePool(browser: Browser, appUrl: string) {
  const idlePages = new Map<string, Page[]>();

  async function createPage(options: PageOptions): Promise<Page> {
    const context = await browser.newContext({
      ...options,
      baseURL: appUrl,
      isMobile: true,
    });
    await context.addInitScript(DISABLE_PROFILING_SCRIPT);
    const page = await context.newPage();
    await page.goto(BLANK_PAGE_PATH);
    return page;
  }

  return {
    /** The page is blank, and has empty storage and no routes or listeners. */
    async acquirePage(options: PageOptions) {
      const key = JSON.stringify(options);
      const page = idlePages.get(key)?.pop() ?? (await createPage(options));

      async function releasePage(): Promise<void> {
        page.removeAllListeners();
        await page.goto(BLANK_PAGE_PATH);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        await page.setViewportSize(options.viewport);
        await page.mouse.move(0, 0);
        await clearStorage(page);
        idlePages.set(key, [...(idlePages.get(key) ?? []), page]);
      }

      return { page, releasePage };
    },
  };
}
