import { z } from 'zod';
import type { ImportContext } from '../import-context';
import { resemblesDate } from '../values/dates';
import type { Table } from './table';

/** A heading may itself hold commas and equals signs. */
const ANSWER = /(.+?)= ?([^,= ][^,=]*)(?:,|$)/gy;

/** Reads the `columns` option, such as "Hired=joined_on, Review date=ignore". */
export const answersSchema = z
  .string()
  .transform(text => text.normalize().replace(/\s+/g, ' ').trim())
  .refine(
    text => text.replace(ANSWER, '') === '',
    'Write Heading=field or Heading=ignore, with commas between them.',
  )
  .transform(text => {
    const answers = new Map<string, string>();
    for (const [, name = '', answer = ''] of text.matchAll(ANSWER)) {
      answers.set(name.trim().toLowerCase(), answer.trim().toLowerCase());
    }
    return answers;
  });

/** A new answer wins over a remembered one, and "auto" withdraws it. */
export function createAnswerLookup(context: ImportContext) {
  const { rememberedAnswers, columns = [] } = context;
  const answers = new Map([...rememberedAnswers, ...columns]);
  return (name: string) => {
    const answer = answers.get(name.toLowerCase());
    return answer === 'auto' ? undefined : answer;
  };
}

/** Reports the remembered answers that applied, and the new ones that had no effect. */
export function reportAnswers(table: Table): void {
  const { header, context, log } = table;
  const unusedAnswers = new Map(context.columns);
  // An error can end the reading early, and leave any column unread.
  const unreadColumns = log.errorCount > 0 ? [] : table.listUnreadColumns();
  for (const column of header.columns) {
    const { name, answer } = column;
    const isNew = unusedAnswers.delete(name.toLowerCase());
    if (answer && !isNew) {
      log.addNotice(`An earlier answer applies: "${name}=${answer}".`);
    } else if (
      answer &&
      answer !== 'ignore' &&
      unreadColumns.includes(column)
    ) {
      table.addHeaderError(column, `This file has no use for "${answer}".`);
    }
  }
  for (const name of unusedAnswers.keys()) {
    log.addError(`The columns option names "${name}", but no column does.`);
  }
}

/** A position or a date says nothing about the next file's column. */
export function listLastingAnswers({ header, context }: Table) {
  return header.columns.flatMap(({ heading, name }) => {
    const answer = context.columns?.get(name.toLowerCase());
    return answer && heading && ![name, answer].some(resemblesDate)
      ? { heading: name.toLowerCase(), answer }
      : [];
  });
}
