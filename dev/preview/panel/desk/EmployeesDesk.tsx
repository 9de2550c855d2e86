import { employeeAdminEndpoints } from '@muster/domain/employees/admin-endpoints';
import { getDisplayName } from '@muster/domain/employees/display-name';
import { describeOpenItem } from '@muster/domain/employees/open-items';
import type { Employee, EmployeePatch } from '@muster/domain/employees/schemas';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';

function updateEmployee(id: string, body: EmployeePatch) {
  return callAdmin(employeeAdminEndpoints.updateEmployee, {
    params: { id },
    body,
  });
}

function Departure({ id, left_on }: Employee) {
  const { data } = useAdminQuery(employeeAdminEndpoints.getEmployee, {
    params: { id },
  });
  const lines = (data?.open_items ?? []).map(
    item => `Still open: ${describeOpenItem(item)}`,
  );
  return [`Last day ${left_on}`, ...lines].join('\n');
}

function describeEmployee(employee: Employee): RecordRowProps {
  const { id, is_field, active, left_on } = employee;
  const buildAction = (label: string, patch: EmployeePatch) => ({
    label,
    runAction: () => updateEmployee(id, patch),
  });
  const returnActions = [
    buildAction('Reactivate', { active: true }),
    buildAction('Undo departure', { left_on: null }),
  ];
  return {
    title: getDisplayName(employee),
    status: active ? 'active' : 'deactivated',
    details: left_on && <Departure {...employee} />,
    actions: [
      buildAction(is_field ? 'Clear field flag' : 'Set field flag', {
        is_field: !is_field,
      }),
      ...(left_on ? returnActions : []),
      ...(active
        ? [
            {
              ...buildAction('Deactivate', { active: false }),
              tone: 'danger' as const,
            },
          ]
        : []),
    ],
  };
}

export function EmployeesDesk() {
  const employeeNames = useEmployeeNames();
  const employees = useAdminQuery(employeeAdminEndpoints.listEmployees, {
    query: {},
  });

  return (
    <>
      <RecordList
        title="Employees"
        query={employees}
        emptyText="No employees."
        describeRecord={describeEmployee}
      />
      <DeskForm
        title="Set a last day"
        submitLabel="Set last day"
        fields={{
          id: { label: 'Employee', options: employeeNames },
          left_on: { label: 'Last day', type: 'date' },
        }}
        onSubmit={({ id, left_on }) => updateEmployee(id, { left_on })}
      />
      <DeskForm
        title="Add an employee"
        submitLabel="Add employee"
        fields={{
          code: { label: 'Code' },
          full_name: { label: 'Name' },
          email: { label: 'E-mail (optional)', isOptional: true },
        }}
        onSubmit={({ email, ...fields }) =>
          callAdmin(employeeAdminEndpoints.createEmployee, {
            body: {
              ...fields,
              email: email || null,
              onboarding_status: 'approved',
            },
          })
        }
      />
    </>
  );
}
