import type { Page } from 'playwright-core';

/** Chromium logs these for a 4xx response or an interrupted connection. */
const NETWORK_MESSAGES = [
  /^Failed to load resource: /,
  /^WebSocket connection to .* failed/,
];

/** react-native-web logs these about APIs that are correct on a phone. */
const RENDERER_MESSAGES = [
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Image: style\.(resizeMode|tintColor) is deprecated/,
  /^Touchable\w+ is deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
];

/**
 * Returns a live list of the page's warnings, errors and uncaught exceptions,
 * without the console messages that match `ignoredPatterns` when logged.
 */
export function collectConsoleProblems(
  page: Page,
  serverUrl: string,
  ignoredPatterns: readonly RegExp[] = [],
): string[] {
  const problems: string[] = [];
  const serverHost = new URL(serverUrl).host;

  // Printed at once, because a crash otherwise shows up only as a timeout.
  function recordProblem(description: string) {
    console.error(`[app] ${description}`);
    problems.push(description);
  }

  page.on('pageerror', error => recordProblem(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    const { url } = message.location();
    const isProblem =
      message.type() === 'warning' || message.type() === 'error';
    const concernsServer =
      url.includes(serverHost) || text.includes(serverHost);
    const expectedMessages = [
      ...(concernsServer ? NETWORK_MESSAGES : RENDERER_MESSAGES),
      ...ignoredPatterns,
    ];
    if (isProblem && !expectedMessages.some(pattern => pattern.test(text))) {
      recordProblem(`${text} (${url})`);
    }
  });
  return problems;
}
