import {
  exportKindSchema,
  exportQuerySchema,
  type ExportKind,
} from '@muster/domain/exports/schemas';
import { Argument } from 'commander';
import { createExport } from '../../features/exports/service';
import type { AdminCommand, FieldOptions } from '../admin-command';
import { formatFields } from '../format';
import { getSpreadsheetFormat, writeOutputFile } from '../output-file';
import type { Runtime } from '../runtime';

const EXPORT_OPTIONS: FieldOptions = {
  month: [
    '--month <YYYY-MM>',
    'the pay period; for site-duties and leave-balances, the calendar month',
  ],
};

export function addExportCommands(
  program: AdminCommand,
  runtime: Runtime,
): void {
  program
    .command('export')
    .description("export a month's sheet for payroll or billing")
    .addFields(EXPORT_OPTIONS, ['month'])
    .addArgument(
      new Argument('<kind>', 'what to export').choices(
        exportKindSchema.options,
      ),
    )
    .argument('<file>', 'the .csv or .xlsx file to write')
    .addExamples('export attendance february.xlsx --month 2027-02')
    .action(async function (kind: ExportKind, file: string) {
      const path = runtime.resolvePath(file);
      const query = this.parseFields(exportQuerySchema, {
        format: getSpreadsheetFormat(path),
      });
      const { context, actor } = await runtime.openCompany();
      let rowCount = 0;
      const { content } = await createExport(context, actor, {
        ...query,
        kind,
        onProgress(exportedCount) {
          rowCount = exportedCount;
          runtime.printProgress(`Exported ${rowCount} rows…`);
        },
      });
      await writeOutputFile(path, content);
      runtime.printResult(
        { path, row_count: rowCount },
        formatFields({ File: path, Rows: rowCount }),
      );
    });
}
