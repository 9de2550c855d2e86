import { formatJson, sanitizeText } from './terminal-text';

const PROGRESS_INTERVAL_MS = 2000;

export interface OutputStreams {
  stdout: { write(text: string): unknown };
  stderr: { write(text: string): unknown };
}

export interface Output {
  /** The only writer of stdout: `data` with --json, and otherwise `text`. */
  printResult(data: unknown, text: string): void;
  printMessage(message: string): void;
  /** Throttled, so that quick work prints nothing. */
  printProgress(message: string): void;
}

export function createOutput(
  { stdout, stderr }: OutputStreams,
  isJson: () => boolean,
): Output {
  let lastProgressMs = performance.now();

  function printMessage(message: string): void {
    stderr.write(`${sanitizeText(message)}\n`);
  }

  return {
    printMessage,
    printResult(data, text) {
      stdout.write(`${isJson() ? formatJson(data) : sanitizeText(text)}\n`);
    },
    printProgress(message) {
      if (performance.now() - lastProgressMs >= PROGRESS_INTERVAL_MS) {
        lastProgressMs = performance.now();
        printMessage(message);
      }
    },
  };
}
