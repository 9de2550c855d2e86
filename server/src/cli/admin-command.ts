import { Command, Option } from 'commander';
import type { z } from 'zod';
import { CommandError } from './command-error';
import { formatExamples } from './format';

type FieldOption = [
  flags: string,
  description: string,
  parseValue?: (text: string) => unknown,
];

/** The option that sets each field of a schema. */
export type FieldOptions = Record<string, FieldOption>;

/** A command whose options stand for the fields of one of the API's schemas. */
export class AdminCommand extends Command {
  private readonly optionsByField = new Map<string, Option>();

  override createCommand(name?: string): AdminCommand {
    return new AdminCommand(name);
  }

  addExamples(...examples: string[]): this {
    return this.addHelpText('after', formatExamples(...examples));
  }

  addFields(fields: FieldOptions, requiredFields: string[] = []): this {
    for (const [field, [flags, description, parseValue]] of Object.entries(
      fields,
    )) {
      const option = new Option(flags, description);
      option.makeOptionMandatory(requiredFields.includes(field));
      this.addOption(parseValue ? option.argParser(parseValue) : option);
      this.optionsByField.set(field, option);
    }
    return this;
  }

  /**
   * Validates the options of `addFields`, together with `otherFields`, against
   * `schema`. An empty value stands for null. Errors name the option.
   */
  parseFields<Schema extends z.ZodType>(
    schema: Schema,
    otherFields: object = {},
  ): z.output<Schema> {
    const input: Record<string, unknown> = { ...otherFields };
    for (const [field, option] of this.optionsByField) {
      const value: unknown = this.getOptionValue(option.attributeName());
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
      const flag = this.optionsByField.get(field)?.long ?? field;
      return `${flag}: ${input[field] === null ? 'Must not be empty.' : message}`;
    });
    throw new CommandError(problems.join('\n'));
  }

  assertHasOptions(): void {
    if (Object.keys(this.opts()).length === 0) {
      throw new CommandError('Nothing to change. --help lists the options.');
    }
  }
}
