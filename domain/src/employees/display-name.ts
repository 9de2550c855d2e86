import type { Employee } from './schemas';

/** Every employee has an e-mail address or a code, also before they have a name. */
export function getDisplayName({
  full_name,
  email,
  code,
}: Pick<Employee, 'full_name' | 'email' | 'code'>): string {
  return full_name ?? email ?? code ?? '';
}
