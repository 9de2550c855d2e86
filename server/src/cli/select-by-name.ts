import { CommandError } from './command-error';

export const MIN_ID_PREFIX_LENGTH = 6;

interface NamedRecord {
  id: string;
  name: string;
}

export function formatCandidates(records: NamedRecord[]): string {
  return records.map(({ id, name }) => `\n  ${id}  ${name}`).join('');
}

/** Finds the one record whose name, in any letter case, or id prefix is `reference`. */
export function selectByName<Row extends NamedRecord>(
  records: Row[],
  reference: string,
  recordName: string,
): Row {
  const key = reference.trim().toLowerCase();
  const matches = records.filter(
    ({ id, name }) =>
      name.toLowerCase() === key ||
      (key.length >= MIN_ID_PREFIX_LENGTH && id.startsWith(key)),
  );
  const [match] = matches;
  if (!match) {
    const hint =
      records.length > 0 ? ` Choose from:${formatCandidates(records)}` : '';
    throw new CommandError(`No ${recordName} matches "${reference}".${hint}`);
  }
  if (matches.length > 1) {
    throw new CommandError(
      `More than one ${recordName} matches "${reference}". Use its id:${formatCandidates(matches)}`,
    );
  }
  return match;
}
