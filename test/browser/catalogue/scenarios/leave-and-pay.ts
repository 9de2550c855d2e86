import {
  EMPTY,
  ERROR,
  FILLED,
  goOffline,
  LOADING,
  openPicker,
  pressButton,
  selectOption,
  selectRecord,
  submitInvalidForm,
  type Catalogue,
} from '../scenario';

export const LEAVE_AND_PAY_SCENARIOS = {
  Leave: [
    {
      ...FILLED,
      steps: {
        balanceSheet: ({ phone }) =>
          phone
            .getButton(/Casual/)
            .first()
            .click(),
      },
    },
    EMPTY,
    LOADING,
    ERROR,
  ],
  LeaveForm: [
    {
      name: 'blank',
      steps: {
        errors: submitInvalidForm(),
        async overBalance(driver) {
          await openPicker('leave:form.from')(driver);
          await driver.phone.pickDateTime('2027-03-05');
          await openPicker('leave:form.to')(driver);
          await driver.phone.pickDateTime('2027-03-12');
          await driver.getField('leave:form.reason').fill('Family wedding');
        },
        halfDay: selectOption('leave:unit.half'),
        hourly: selectOption('leave:unit.hourly'),
        discardDialog: pressButton('common:actions.back'),
        async typePicker(driver) {
          await driver.getButton('common:form.keepEditing').click();
          await openPicker('leave:form.type')(driver);
        },
      },
    },
    { name: 'noBalance', user: 'withoutRecords' },
  ],
  LeaveDetail: [
    {
      name: 'pending',
      getParams: selectRecord('/leave-requests', 'pending'),
      steps: { withdrawDialog: pressButton('leave:withdraw.action') },
    },
    {
      name: 'rejected',
      getParams: selectRecord('/leave-requests', 'rejected'),
    },
  ],
  Pay: [FILLED, EMPTY, ERROR],
  PayslipDetail: [
    {
      ...FILLED,
      getParams: selectRecord('/payslips'),
      steps: { offline: goOffline },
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
