import { findTitleMonth } from '../values/months';
import type { ImportDefinition } from './definition';
import {
  PAYSLIP_HEADINGS,
  REFERENCE_FIELDS,
  type PayslipField,
} from './headings';
import { readPayslipList } from './payslip-list';
import { readPayslipRegister } from './payslip-register';
import type { ImportedPayslip } from './payslip-rows';

export const payslipImport: ImportDefinition<PayslipField, ImportedPayslip> = {
  headings: PAYSLIP_HEADINGS,
  selectForm({ columns, titleRows }) {
    const keyFields: PayslipField[][] = findTitleMonth(titleRows)
      ? [REFERENCE_FIELDS]
      : [REFERENCE_FIELDS, ['month']];
    return columns.amount || (columns.label && !columns.gross)
      ? {
          requiredFields: [...keyFields, ['kind'], ['label'], ['amount']],
          readRecords: readPayslipList,
        }
      : {
          requiredFields: [...keyFields, ['gross']],
          readRecords: readPayslipRegister,
        };
  },
};
