/** An expected failure of a command; the message tells the operator what to correct. */
export class CommandError extends Error {}

export function getErrorMessage(error: unknown): string {
  return (error instanceof Error && error.message) || String(error);
}
