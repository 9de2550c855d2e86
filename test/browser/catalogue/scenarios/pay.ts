import {
  EMPTY,
  ERROR,
  FILLED,
  goOffline,
  openPicker,
  pressButton,
  selectRecord,
  submitInvalidForm,
  type Catalogue,
} from '../scenario';

export const PAY_SCENARIOS = {
  Pay: [FILLED, EMPTY, ERROR],
  PayslipDetail: [
    {
      ...FILLED,
      getParams: selectRecord('/payslips'),
      steps: { offline: goOffline },
    },
    {
      name: 'matchesTimesheet',
      user: 'field',
      getParams: selectRecord('/payslips'),
    },
    {
      name: 'overtimeRemoved',
      user: 'withLateChanges',
      getParams: selectRecord('/payslips'),
    },
    {
      name: 'revised',
      async getParams({ user }) {
        const { body } = await user.admin.get(
          `/admin/payslips?employee_id=${user.id}&month=2026-12`,
        );
        return { id: body.items[0].id };
      },
    },
  ],
  PayslipPdf: [
    {
      ...FILLED,
      getParams: selectRecord('/payslips'),
      waitForContent: ({ phone }) =>
        phone.page.getByTestId('pdf-page').first().waitFor(),
    },
  ],
  Expenses: [FILLED, EMPTY],
  ExpenseForm: [
    {
      name: 'blank',
      steps: {
        errors: submitInvalidForm('expenses:form.submit'),
        currencyPicker: openPicker('expenses:form.currency'),
      },
    },
    {
      name: 'draft',
      getParams: async ({ findRecord }) => ({
        draftId: (await findRecord('/expense-claims', 'draft')).id,
      }),
      steps: { discardDialog: pressButton('expenses:discard.action') },
    },
  ],
  ExpenseDetail: [
    {
      name: 'reimbursed',
      getParams: selectRecord('/expense-claims', 'reimbursed'),
    },
    {
      name: 'rejected',
      getParams: selectRecord('/expense-claims', 'rejected'),
    },
    {
      name: 'approvedInPart',
      getParams: selectRecord('/expense-claims', 'approved'),
    },
  ],
  MediaViewer: [
    {
      name: 'receipt',
      async getParams({ findRecord, translate }) {
        const claim = await findRecord('/expense-claims', 'rejected');
        const title = translate('expenses:receipts.numbered', { number: 1 });
        return { ...claim.receipts[0], title };
      },
    },
  ],
  Advances: [FILLED, EMPTY],
  AdvanceForm: [
    {
      name: 'blank',
      steps: {
        errors: submitInvalidForm(),
        instalments: ({ getField }) =>
          getField('advances:amount').fill('10000'),
      },
    },
    { name: 'noPayslip', user: 'withoutRecords' },
  ],
  AdvanceDetail: [
    { ...FILLED, getParams: selectRecord('/advances') },
    { name: 'pending', user: 'field', getParams: selectRecord('/advances') },
  ],
} satisfies Partial<Catalogue>;
