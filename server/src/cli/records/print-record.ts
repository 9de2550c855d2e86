import type { ZoneHistory } from '@muster/domain/company/zone-history';
import { mkdir } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { Message } from '@muster/domain/messages/schemas';
import { formatInstant } from '../../core/format-instant';
import { formatFields, formatShortId, indentLines } from '../format';
import { writeOutputFile } from '../output-file';
import { loadEmployeeLabels } from '../resolve-names';
import type { CompanySession, Runtime } from '../runtime';
import type { RecordReference } from './resolve-record';

export const SAVE_FILES_OPTION = [
  '--save-files <directory>',
  'copy the ID photo, receipts or selfie to a directory',
] as const;

export interface ShowOptions {
  saveFiles?: string;
}

async function saveMediaFiles(
  { context }: CompanySession,
  { kind, id }: RecordReference,
  mediaPaths: string[],
  directory: string,
): Promise<string[]> {
  await mkdir(directory, { recursive: true });
  return Promise.all(
    mediaPaths.map(async (mediaPath, index) => {
      const filePath = join(
        directory,
        `${kind.name}-${formatShortId(id)}-${index + 1}${extname(mediaPath)}`,
      );
      await writeOutputFile(
        filePath,
        await context.mediaStore.openFile(mediaPath),
      );
      return filePath;
    }),
  );
}

function formatMessage(
  { created_at, author_role, body }: Message,
  zoneHistory: ZoneHistory,
): string {
  return indentLines(
    `${formatInstant(created_at, zoneHistory)}, ${author_role}:\n${body}`,
    2,
  );
}

export async function printRecord(
  runtime: Runtime,
  session: CompanySession,
  reference: RecordReference,
  { saveFiles: directory }: ShowOptions,
): Promise<void> {
  const { kind, id, employee_id } = reference;
  const {
    record,
    fields,
    messages,
    mediaPaths = [],
  } = await kind.getDetail(session, id);
  const labels = await loadEmployeeLabels(session, [reference]);
  const savedFiles = directory
    ? await saveMediaFiles(
        session,
        reference,
        mediaPaths,
        runtime.resolvePath(directory),
      )
    : undefined;

  const fileHint =
    mediaPaths.length > 0
      ? `${mediaPaths.length}; copy with --save-files <directory>`
      : '';
  const heading = formatFields({
    Id: id,
    Kind: kind.name,
    Employee: labels.get(employee_id),
    ...fields,
    Files: savedFiles?.join('\n') ?? fileHint,
  });
  const thread =
    messages?.map(message =>
      formatMessage(message, session.actor.zoneHistory),
    ) ?? [];
  runtime.printResult(
    { kind: kind.name, ...record, messages, saved_files: savedFiles },
    [heading, ...thread].join('\n\n'),
  );
}
