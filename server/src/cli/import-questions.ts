import type { ImportReport, ReadOptions } from '@muster/domain/imports/schemas';
import type { Runtime } from './runtime';

/**
 * Asks the report's first question, because its answer can settle later ones.
 * Returns `options` with the answer, or undefined if there is none.
 */
export async function askFirstQuestion(
  { readLine, printMessage }: Runtime,
  report: ImportReport,
  options: ReadOptions,
): Promise<ReadOptions | undefined> {
  const { message, question } = report.errors.find(item => item.question) ?? {};
  if (!message || !question || !readLine) {
    return undefined;
  }
  const { option, choices } = question;
  printMessage(message);
  choices.forEach((choice, index) => printMessage(`  ${index + 1}. ${choice}`));

  let choice: string | undefined;
  while (!choice) {
    const line = await readLine('Type a number, or press Enter to stop: ');
    if (!line.trim()) {
      return undefined;
    }
    choice = choices[Number(line) - 1];
  }
  const hasEarlierAnswers = option === 'columns' && options.columns;
  return {
    ...options,
    [option]: hasEarlierAnswers ? `${options.columns},${choice}` : choice,
  };
}
