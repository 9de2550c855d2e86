import type { Database } from '../core/db/query';
import { CommandError } from './command-error';
import { listCompanies } from '../features/company/queries';
import { formatCandidates, selectByName } from './select-by-name';

/** `reference` may be omitted while the installation has exactly one company. */
export async function resolveCompany(
  db: Database,
  reference: string | undefined,
) {
  const companies = await listCompanies(db);
  const [firstCompany] = companies;
  if (!firstCompany) {
    throw new CommandError(
      'There is no company yet. Run "company create" first.',
    );
  }
  if (reference !== undefined) {
    return selectByName(companies, reference, 'company');
  }
  if (companies.length > 1) {
    throw new CommandError(
      `There are several companies. Name one with --company:${formatCandidates(companies)}`,
    );
  }
  return firstCompany;
}

/** A company cannot be removed, and a shared name would resolve to neither. */
export async function assertCompanyNameUnused(
  db: Database,
  name: string,
): Promise<void> {
  const companies = await listCompanies(db);
  if (
    companies.some(company => company.name.toLowerCase() === name.toLowerCase())
  ) {
    throw new CommandError(
      `A company named "${name}" exists already. Change it with "company set", or get a new admin key with "key create".`,
    );
  }
}
