import { isCancelledInFull } from '@muster/domain/leave/cancellation';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { requireSuccess } from '../../../../server/test/support/test-client';
import type { Driver } from '../driver';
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
import { createEmployeeClient } from '../users';

function selectRequest(isMatch: (request: LeaveRequest) => boolean) {
  return async ({ server, user }: Driver) => {
    const client = await createEmployeeClient(server, user.id);
    const { items } = await requireSuccess(client.get('/leave-requests'));
    return { id: items.find(isMatch).id };
  };
}

function selectType(name: string, year?: number) {
  return async ({ user }: Driver) => {
    const { items } = await requireSuccess(
      user.admin.get('/admin/leave-types'),
    );
    return {
      id: items.find((type: { name: string }) => type.name.startsWith(name)).id,
      year,
    };
  };
}

/** For a screen whose requests never succeed. */
function selectAnyId({ user }: Driver) {
  return { id: user.id };
}

export const LEAVE_SCENARIOS = {
  Leave: [
    FILLED,
    { name: 'belowZero', user: 'shortOfLeave' },
    EMPTY,
    LOADING,
    ERROR,
  ],
  LeaveStatement: [
    {
      ...FILLED,
      user: 'field',
      getParams: selectType('Earned'),
      steps: { offline: goOffline },
    },
    { name: 'lapsed', getParams: selectType('Earned', 2026) },
    { name: 'unpaid', getParams: selectType('Unpaid') },
    {
      name: 'bookedAhead',
      user: 'shortOfLeave',
      getParams: selectType('Casual'),
    },
    {
      name: 'adjusted',
      user: 'withLateChanges',
      getParams: selectType('Casual'),
    },
    { name: 'takenEarlier', user: 'rehired', getParams: selectType('Casual') },
    { ...LOADING, getParams: selectAnyId },
    { ...ERROR, getParams: selectAnyId },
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
        unpaid: pressButton('leave:unpaid.offer'),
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
    {
      name: 'partlyCancelled',
      user: 'field',
      getParams: selectRecord('/leave-requests', 'approved'),
    },
    {
      name: 'cancellationRejected',
      user: 'rehired',
      getParams: selectRecord('/leave-requests', 'approved'),
    },
    {
      name: 'cancellationPending',
      user: 'night',
      getParams: selectRecord('/leave-requests', 'approved'),
      steps: {
        withdrawCancellationDialog: pressButton(
          'leave:withdrawCancellation.action',
        ),
      },
    },
    {
      name: 'enteredByAdmin',
      user: 'withLateChanges',
      getParams: selectRecord('/leave-requests', 'approved'),
    },
    {
      name: 'worked',
      user: 'shortOfLeave',
      getParams: selectRequest(request => request.start_date === '2027-02-08'),
    },
    {
      name: 'cancelled',
      user: 'shortOfLeave',
      getParams: selectRequest(isCancelledInFull),
    },
  ],
  LeaveCancellation: [
    {
      name: 'blank',
      getParams: selectRecord('/leave-requests', 'approved'),
      steps: { errors: submitInvalidForm('leave:cancellation.submit') },
    },
  ],
} satisfies Partial<Catalogue>;
