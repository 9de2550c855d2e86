import { CommandError } from '../command-error';
import { listRecordsByIdPrefix } from '../../features/inbox/queries';
import type { CompanySession } from '../runtime';
import { MIN_ID_PREFIX_LENGTH, formatCandidates } from '../select-by-name';
import type { RecordKind } from './record-kind';

const HEX_PREFIX = new RegExp(`^[0-9a-f]{${MIN_ID_PREFIX_LENGTH},32}$`, 'i');

export interface RecordReference {
  kind: RecordKind;
  id: string;
  employee_id: string;
}

/** Finds the one record of `kinds` whose id starts with `idPrefix`. */
export async function resolveRecord(
  { context, actor }: CompanySession,
  idPrefix: string,
  kinds: RecordKind[],
): Promise<RecordReference> {
  const hexPrefix = idPrefix.trim().replaceAll('-', '');
  if (!HEX_PREFIX.test(hexPrefix)) {
    throw new CommandError(
      `"${idPrefix}" is not the first ${MIN_ID_PREFIX_LENGTH} or more characters of an id.`,
    );
  }

  // Keyed, because a punch that was refused and later accepted is in two tables.
  const matches = new Map<string, RecordReference>();
  for (const kind of kinds) {
    for (const table of kind.tables) {
      for (const row of await listRecordsByIdPrefix(
        context.db,
        actor.companyId,
        table,
        hexPrefix,
      )) {
        matches.set([kind.name, row.id, row.employee_id].join(), {
          kind,
          ...row,
        });
      }
    }
  }

  const [match, ...others] = matches.values();
  if (!match) {
    const kindNames = new Intl.ListFormat('en-GB', {
      type: 'disjunction',
    }).format(kinds.map(kind => kind.name));
    throw new CommandError(
      `No ${kindNames} has an id that starts with "${idPrefix}".`,
    );
  }
  if (others.length > 0) {
    const candidates = [match, ...others].map(({ id, kind }) => ({
      id,
      name: kind.name,
    }));
    throw new CommandError(
      `More than one id starts with "${idPrefix}":${formatCandidates(candidates)}`,
    );
  }
  return match;
}
