import { chromium, type Browser } from 'playwright-core';
import which from 'which';

// The headless shell comes first because it opens a page with less CPU time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

// A page lives for seconds, too briefly for optimized code to repay its
// compilation. Its bytecode serves the next page; see page-pool.ts.
const V8_FLAGS = [
  '--no-maglev',
  '--no-turbofan',
  '--no-flush-bytecode',
  '--min-semi-space-size=64',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [`--js-flags=${V8_FLAGS.join(' ')}`],
  });
}
