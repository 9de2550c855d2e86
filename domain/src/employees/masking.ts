const VISIBLE_CHARACTER_COUNT = 4;

export function maskBankAccount(bankAccount: string): string {
  return `••••${bankAccount.slice(-VISIBLE_CHARACTER_COUNT)}`;
}
