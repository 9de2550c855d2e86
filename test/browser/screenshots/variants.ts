import type { TestServer } from '../../../server/test/support/test-server';
import type { PhoneOptions } from '../support/phone';

interface Variant {
  name: string;
  phoneOptions: PhoneOptions;
  hasLongNames?: boolean;
}

const SMALL_VIEWPORT = { width: 320, height: 568 };
const NAME_SUFFIX = ' with an Extraordinarily Long Demonstration Name';

const NAME_COLUMNS_BY_TABLE = {
  announcements: 'title',
  companies: 'name',
  employees: 'full_name',
  holidays: 'name',
  leave_types: 'name',
  sites: 'name',
  tasks: 'title',
  tickets: 'subject',
};

/** Long names stay in the database, so their variant is the last. */
export const VARIANTS: Variant[] = [
  { name: 'dark', phoneOptions: {} },
  { name: 'light', phoneOptions: { theme: 'light' } },
  {
    name: 'hindi-large-text',
    phoneOptions: { language: 'hi', textScale: 1.5 },
  },
  {
    name: 'bengali-small',
    phoneOptions: { language: 'bn', theme: 'light', viewport: SMALL_VIEWPORT },
  },
  {
    name: 'small-large-text',
    phoneOptions: { theme: 'light', viewport: SMALL_VIEWPORT, textScale: 1.5 },
  },
  {
    name: 'spanish-small-long-names',
    phoneOptions: { language: 'es', viewport: SMALL_VIEWPORT },
    hasLongNames: true,
  },
];

/** Skips the names that an earlier call lengthened. */
export async function lengthenNames({ context }: TestServer): Promise<void> {
  for (const [table, column] of Object.entries(NAME_COLUMNS_BY_TABLE)) {
    await context.db.query(
      `UPDATE ${table} SET ${column} = ${column} || $1 WHERE strpos(${column}, $1) = 0`,
      [NAME_SUFFIX],
    );
  }
}
