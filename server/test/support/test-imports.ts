import assert from 'node:assert/strict';
import type {
  ImportIssue,
  ImportKind,
  ImportReport,
} from '@muster/domain/imports/schemas';
import { assertError } from './assert-error';
import { requireSuccess } from './test-client';
import { TEST_SITE } from './test-company';
import type { TestServer } from './test-server';

type File = Buffer | string;

export type ImportCompany = Awaited<ReturnType<typeof createImportCompany>>;

/** The company that the samples describe, without its employees. */
export async function createImportCompany(server: TestServer) {
  // Frees the samples' addresses, which name one active employee in the installation.
  await server.context.db.query(
    'UPDATE employees SET active = false WHERE active',
  );
  const company = await server.createCompany();
  const { admin } = company;
  const depot = await requireSuccess(
    admin.post('/admin/sites', { ...TEST_SITE, name: 'Depot' }),
  );
  const leaveType = await requireSuccess(
    admin.post('/admin/leave-types', { name: 'Casual' }),
  );

  const uploadFile = (kind: string, file: File, query = '') =>
    admin.upload(`/admin/imports/${kind}${query}`, file);

  /** One sorted line of `fields` for each record, which includes its employee's fields. */
  async function listStored(path: string, fields: string[]): Promise<string[]> {
    const { items } = await requireSuccess(admin.get(`/admin/${path}`));
    const lines = [];
    for (const item of items) {
      const employeeId = path === 'employees' ? item.id : item.employee_id;
      const employee =
        employeeId &&
        (await requireSuccess(admin.get(`/admin/employees/${employeeId}`)));
      const site = [company.site, depot].find(
        ({ id }) => id === item.site_id,
      )?.name;
      const record = {
        ...item,
        ...employee,
        site,
        lines: item.lines?.map(formatLine).join(', '),
      };
      lines.push(fields.map(field => record[field] ?? '-').join(' | '));
    }
    return lines.sort();
  }

  return {
    ...company,
    depot,
    leaveType,
    uploadFile,
    listStored,
    importFile: (
      kind: ImportKind,
      file: File,
      query?: string,
    ): Promise<ImportReport> => requireSuccess(uploadFile(kind, file, query)),
    async listErrors(kind: ImportKind, file: File): Promise<ImportIssue[]> {
      const response = await uploadFile(kind, file);
      assertError(response, 422, 'import_invalid');
      return response.body.error.details.errors;
    },
  };
}

export function formatLine({
  kind,
  label,
  amount,
}: Record<string, string>): string {
  return `${label} ${kind === 'earning' ? '+' : '-'}${amount}`;
}

export function assertIssues(
  issues: ImportIssue[],
  expected: [row: number | null, column: string | null, message: RegExp][],
): void {
  assert.deepEqual(
    issues.map(({ row, column }) => [row, column]),
    expected.map(([row, column]) => [row, column]),
    JSON.stringify(issues),
  );
  expected.forEach(([, , message], index) =>
    assert.match(issues[index]?.message ?? '', message),
  );
}
