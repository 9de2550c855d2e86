import { maskBankAccount } from '@muster/domain/employees/masking';
import type { Employee } from '@muster/domain/employees/schemas';
import type { Secrets } from '../../core/secrets';
import type { EmployeeRow } from './queries';

export function encryptEmployee(
  secrets: Secrets,
  { bank_account, bank_code, ...employee }: Employee,
): EmployeeRow {
  return {
    ...employee,
    encrypted_bank_account: bank_account && secrets.encryptText(bank_account),
    encrypted_bank_code: bank_code && secrets.encryptText(bank_code),
  };
}

export function decryptEmployee(
  secrets: Secrets,
  { encrypted_bank_account, encrypted_bank_code, ...employee }: EmployeeRow,
): Employee {
  return {
    ...employee,
    bank_account:
      encrypted_bank_account && secrets.decryptText(encrypted_bank_account),
    bank_code: encrypted_bank_code && secrets.decryptText(encrypted_bank_code),
  };
}

export function maskEmployee(employee: Employee): Employee {
  const { bank_account } = employee;
  return {
    ...employee,
    bank_account: bank_account && maskBankAccount(bank_account),
  };
}
