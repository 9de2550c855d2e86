/** An expected failure of a command; the message tells the operator what to correct. */
export class CommandError extends Error {}
