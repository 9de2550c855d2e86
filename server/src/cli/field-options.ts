import { InvalidArgumentError, Option, type Command } from 'commander';
import { z } from 'zod';
import { CommandError } from './command-error';

type FieldOption = [
  flags: string,
  description: string,
  parseValue?: (text: string) => unknown,
];

/** The option that sets each field of a schema. */
export type FieldOptions = Record<string, FieldOption>;

export function parseNumber(text: string): number {
  if (text.trim() === '' || !Number.isFinite(Number(text))) {
    throw new InvalidArgumentError('Expected a number.');
  }
  return Number(text);
}

export function parseBoolean(text: string): boolean {
  const result = z.stringbool().safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError('Expected yes or no.');
  }
  return result.data;
}

/** Refuses "6:00", which could mean the evening. */
export function parseTimeOfDay(text: string): string {
  if (!z.iso.time({ precision: -1 }).safeParse(text).success) {
    throw new InvalidArgumentError(
      'Expected a 24-hour time, such as 09:30 or 18:00.',
    );
  }
  return text;
}

export function parseList(text: string): string[] {
  return text
    .split(',')
    .map(item => item.trim())
    .filter(Boolean);
}

export function addFieldOptions(
  command: Command,
  fieldOptions: FieldOptions,
  requiredFields: string[] = [],
): Command {
  for (const [field, [flags, description, parseValue]] of Object.entries(
    fieldOptions,
  )) {
    const option = new Option(flags, description).makeOptionMandatory(
      requiredFields.includes(field),
    );
    command.addOption(parseValue ? option.argParser(parseValue) : option);
  }
  return command;
}

/**
 * Validates the command's options, together with `otherFields`, against the
 * API's `schema`. An empty value stands for null. Errors name the option.
 */
export function parseFieldOptions<Schema extends z.ZodType>(
  command: Command,
  fieldOptions: FieldOptions,
  schema: Schema,
  otherFields: object = {},
): z.output<Schema> {
  const input: Record<string, unknown> = { ...otherFields };
  const flagsByField = new Map<string, string | undefined>();
  for (const [field, [flags]] of Object.entries(fieldOptions)) {
    const option = new Option(flags);
    const value: unknown = command.getOptionValue(option.attributeName());
    flagsByField.set(field, option.long);
    if (value !== undefined) {
      input[field] = value === '' ? null : value;
    }
  }

  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const field = String(path[0]);
    return `${flagsByField.get(field) ?? field}: ${input[field] === null ? 'Must not be empty.' : message}`;
  });
  throw new CommandError(problems.join('\n'));
}

export function assertHasOptions(command: Command): void {
  if (Object.keys(command.opts()).length === 0) {
    throw new CommandError('Nothing to change. --help lists the options.');
  }
}
