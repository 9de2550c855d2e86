import { createReadStream, existsSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES } from '@muster/domain/imports/limits';
import {
  importKindSchema,
  importReportSchema,
  readOptionsSchema,
  type ImportKind,
  type ImportReport,
  type ReadOptions,
} from '@muster/domain/imports/schemas';
import { Argument, Option } from 'commander';
import { ServiceError } from '../../core/errors';
import type { AdminCommand } from '../admin-command';
import { CommandError, getErrorMessage } from '../command-error';
import { formatFields } from '../format';
import { askFirstQuestion } from '../import-questions';
import { formatImportReport } from '../import-report';
import { getSpreadsheetFormat, writeOutputFile } from '../output-file';
import type { Runtime } from '../runtime';

interface ImportOptions extends Omit<ReadOptions, 'date_order'> {
  dryRun?: boolean;
  dateOrder?: ReadOptions['date_order'];
}

const { shape } = readOptionsSchema;

/** Reads at most one byte past the limit, which is enough for the import to refuse the file. */
function readImportFile(path: string): Promise<Buffer> {
  return buffer(createReadStream(path, { end: MAX_IMPORT_BYTES })).catch(
    (error: NodeJS.ErrnoException) => {
      const reason =
        error.code === 'ENOENT' ? 'it does not exist.' : getErrorMessage(error);
      throw new CommandError(`Cannot read ${path}: ${reason}`);
    },
  );
}

/** Rethrows an error that holds no report. */
function extractReport(error: unknown): ImportReport {
  if (error instanceof ServiceError && error.code === 'import_invalid') {
    return importReportSchema.parse(error.options.details);
  }
  throw error;
}

// The import modules are loaded on demand: their libraries would slow every command's start.
export function addImportCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  const kindArgument = new Argument('<kind>', 'what the file holds').choices(
    importKindSchema.options,
  );

  program
    .command('import')
    .description('import a spreadsheet, entirely or not at all')
    .addArgument(kindArgument)
    .argument('<file>', 'a CSV or XLSX file, or an ICS file of holidays')
    .option('--dry-run', 'check the file, and save nothing')
    .addOption(
      new Option('--date-order <order>', 'how to read 03/04/2027').choices(
        shape.date_order.unwrap().options,
      ),
    )
    .addOption(
      new Option(
        '--existing <mode>',
        'what to do to a published payslip that differs',
      ).choices(shape.existing.unwrap().options),
    )
    .addOption(
      new Option(
        '--blank <meaning>',
        "what a roster grid's blank cell means",
      ).choices(shape.blank.unwrap().options),
    )
    .option(
      '--columns <answers>',
      'what columns hold, as Heading=field or Heading=ignore; remembered',
      (answers: string, earlier?: string) =>
        earlier ? `${earlier},${answers}` : answers,
    )
    .option('--sheet <name>', "which of a workbook's sheets to read")
    .option('--shifts <definitions>', "what a roster's shift names mean")
    .addExamples(
      'import employees staff.xlsx --dry-run',
      'import employees staff.xlsx --columns "Hired=joined_on, Review=ignore"',
      'import payslips bonus.xlsx --existing add',
      'import roster february.csv --date-order dmy',
      'import roster march.xlsx --shifts "G=09:00-18:00, N=22:00-06:00, R=WO"',
    )
    .action(
      async (
        kind: ImportKind,
        fileName: string,
        { dryRun, dateOrder, ...otherOptions }: ImportOptions,
      ) => {
        const file = await readImportFile(runtime.resolvePath(fileName));
        const { context, actor } = await runtime.openCompany();
        const { importSpreadsheet } =
          await import('../../features/imports/service');
        runtime.printMessage(`Reading ${fileName}…`);
        let report: ImportReport;
        let readOptions: ReadOptions | undefined = {
          ...otherOptions,
          date_order: dateOrder,
        };
        do {
          report = await importSpreadsheet(context, actor, {
            kind,
            file,
            readOptions,
            isDryRun: dryRun,
            onProgress: (count, totalCount) =>
              runtime.printProgress(
                `Processed ${count} of ${totalCount} records…`,
              ),
          }).catch(extractReport);
          readOptions = await askFirstQuestion(runtime, report, readOptions);
        } while (readOptions);
        runtime.printResult(report, formatImportReport(report));
        if (report.error_count > 0) {
          throw new CommandError(
            `${fileName} has errors, so nothing was imported.`,
          );
        }
      },
    );

  program
    .command('template')
    .description("write an import's headings, with example rows")
    .addArgument(kindArgument)
    .argument('<file>', 'the .csv or .xlsx file to write')
    .addExamples('template employees staff.xlsx')
    .action(async (kind: ImportKind, fileName: string) => {
      const path = runtime.resolvePath(fileName);
      // The same arguments as `import`, so a slip must not replace a filled-in sheet.
      if (existsSync(path)) {
        throw new CommandError(`The file exists already: ${path}`);
      }
      const { buildImportTemplate } =
        await import('../../features/imports/template');
      const { content } = await buildImportTemplate(
        kind,
        getSpreadsheetFormat(path),
      );
      await writeOutputFile(path, content);
      runtime.printResult({ path }, formatFields({ File: path }));
    });
}
