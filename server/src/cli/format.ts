import { getBorderCharacters, table } from 'table';
import { sanitizeText } from './terminal-text';

type Value = string | number | boolean | null | undefined;

/** Values by label. */
export type Fields = Record<string, Value>;

const SHORT_ID_LENGTH = 8;

function formatValue(value: Value): string {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return sanitizeText(String(value ?? ''));
}

/** The labels of the first row are the headings. */
export function formatTable(rows: Fields[], emptyMessage: string): string {
  const [firstRow] = rows;
  if (!firstRow) {
    return emptyMessage;
  }
  const cells = rows.map(row =>
    Object.values(row).map(value => formatValue(value).replaceAll('\n', ' ')),
  );
  const text = table([Object.keys(firstRow), ...cells], {
    border: getBorderCharacters('norc'),
    drawHorizontalLine: (index, rowCount) => index <= 1 || index === rowCount,
  });
  return text.trimEnd();
}

/** Indents continuation lines, so that a user's text cannot pass for a label. */
export function indentLines(text: string, width: number): string {
  return text.replaceAll('\n', `\n${' '.repeat(width)}`);
}

/** One `label  value` line for each field that has a value. */
export function formatFields(fields: Fields): string {
  const labelWidth =
    Math.max(...Object.keys(fields).map(label => label.length)) + 2;
  return Object.entries(fields)
    .map(([label, value]) => ({ label, text: formatValue(value) }))
    .filter(({ text }) => text !== '')
    .map(
      ({ label, text }) =>
        label.padEnd(labelWidth) + indentLines(text, labelWidth),
    )
    .join('\n');
}

export function formatShortId(id: string): string {
  return id.slice(0, SHORT_ID_LENGTH);
}

export function formatExamples(...examples: string[]): string {
  return [
    '\nExamples:',
    ...examples.map(example => `  npm run -s admin -- ${example}`),
  ].join('\n');
}
