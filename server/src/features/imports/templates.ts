import type { ImportKind } from '@muster/domain/imports/schemas';

const TEMPLATE_LINES: Record<ImportKind, string[]> = {
  employees: [
    'code,email,full_name,phone,site,is_field,joined_on,left_on,date_of_birth,address,bank_account,bank_code,onboarding,active',
    'EXAMPLE-1,name@your-company.example,Example Employee,+919800000001,,no,2026-04-23,,,,000123456789,,approved,yes',
  ],
  roster: [
    'employee,date,start,end,kind,site',
    'EXAMPLE-1,2027-02-12,09:00,18:00,work,',
    'EXAMPLE-1,2027-02-13,,,week_off,',
  ],
  holidays: ['date,name,sites', '2027-01-01,Example Holiday,All'],
  'leave-balances': [
    'employee,year,type,entitled_days,used_days',
    'EXAMPLE-1,2027,Casual,12,1.5',
  ],
  payslips: [
    'employee,month,kind,label,amount',
    'EXAMPLE-1,2026-12,earning,Basic,20000',
    'EXAMPLE-1,2026-12,deduction,Tax,1800',
  ],
};

/** The headings, followed by example rows. */
export function listTemplateRows(kind: ImportKind): string[][] {
  return TEMPLATE_LINES[kind].map(line => line.split(','));
}
