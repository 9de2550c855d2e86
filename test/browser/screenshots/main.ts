import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { LOCAL_DIRECTORY } from '../../../dev/paths';
import { CATALOGUE_START_TIME, seedUsers } from '../catalogue/users';
import { groupScenarios, walkScenarios } from '../catalogue/walk';
import { startHarness } from '../support/harness';
import { README_SCREENSHOT_IDS, writeReadmeImage } from './readme-image';
import { lengthenNames, VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'screenshots');
/** Content that overflows by less than this is only padding. */
const MIN_SCROLL_DISTANCE = 24;

/** Matched against a screenshot's id, such as `light/LeaveForm.errors`. */
const filter = new RegExp(process.argv[2] ?? '.', 'i');

const getFilePath = (id: string) => path.join(OUTPUT_DIRECTORY, `${id}.png`);

/** Scrolls the open dialog, or else the screen, and returns the distance. */
function scrollContent(page: Page, top: number): Promise<number> {
  return page.evaluate(scrollTop => {
    const root = document.querySelector('[aria-modal]') ?? document.body;
    const scrollViews = [...root.querySelectorAll('div')].filter(
      element =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto',
    );
    scrollViews.forEach(element => (element.scrollTop = scrollTop));
    return Math.max(0, ...scrollViews.map(element => element.scrollTop));
  }, top);
}

/** Also saves the end of a screen that scrolls, as `<id>.end`. */
async function saveScreenshots(id: string, page: Page): Promise<void> {
  const endFilePath = getFilePath(`${id}.end`);
  await page.screenshot({ path: getFilePath(id) });
  await rm(endFilePath, { force: true });
  if ((await scrollContent(page, 100_000)) > MIN_SCROLL_DISTANCE) {
    await page.screenshot({ path: endFilePath });
  }
  await scrollContent(page, 0);
  console.log(id);
}

const harness = await startHarness({ startTime: CATALOGUE_START_TIME });
try {
  const users = await seedUsers(harness);
  for (const { name, phoneOptions, hasLongNames } of VARIANTS) {
    const isSelected = (stateId: string) => filter.test(`${name}/${stateId}`);
    for (const [userName, scenarios] of groupScenarios(isSelected)) {
      const failures = await walkScenarios({
        harness,
        async createUser() {
          const user = await users[userName]();
          if (hasLongNames) {
            await lengthenNames(harness.server);
          }
          return user;
        },
        scenarios,
        phoneOptions,
        async visitState(stateId, { page }) {
          if (isSelected(stateId)) {
            await saveScreenshots(`${name}/${stateId}`, page);
          }
        },
      });
      if (failures.length > 0) {
        console.error(failures.join('\n'));
        process.exitCode = 1;
      }
      await harness.closePhones();
    }
  }
} finally {
  await harness.stop();
}

if (README_SCREENSHOT_IDS.every(id => filter.test(id))) {
  await writeReadmeImage(README_SCREENSHOT_IDS.map(getFilePath));
}
console.log(`The screenshots are in ${OUTPUT_DIRECTORY}`);
