import { companyAdminEndpoints } from '@muster/domain/company/admin-endpoints';
import { attendanceModeSchema } from '@muster/domain/company/schemas';
import { employeeAdminEndpoints } from '@muster/domain/employees/admin-endpoints';
import type { Employee, EmployeePatch } from '@muster/domain/employees/schemas';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const ATTENDANCE_MODES = {
  selfie_location: 'Selfie + Location',
  selfie: 'Selfie',
  location: 'Location',
};

function describeEmployee({
  id,
  email,
  full_name,
  is_field,
  active,
}: Employee): RecordRowProps {
  const updateEmployee = (body: EmployeePatch) =>
    callAdmin(employeeAdminEndpoints.updateEmployee, { params: { id }, body });
  return {
    title: full_name ?? email,
    status: active ? 'active' : 'deactivated',
    actions: [
      {
        label: is_field ? 'Clear field flag' : 'Set field flag',
        runAction: () => updateEmployee({ is_field: !is_field }),
      },
      {
        label: active ? 'Deactivate' : 'Reactivate',
        tone: active ? 'danger' : 'primary',
        runAction: () => updateEmployee({ active: !active }),
      },
    ],
  };
}

export function CompanyDesk() {
  const { data: company } = useAdminQuery(companyAdminEndpoints.getCompany, {});
  const employees = useAdminQuery(employeeAdminEndpoints.listEmployees, {
    query: {},
  });

  return (
    <>
      {company && (
        <DeskForm
          title="Attendance policy"
          submitLabel="Save policy"
          fields={{
            mode: {
              label: 'Attendance mode',
              options: ATTENDANCE_MODES,
              defaultValue: company.attendance_mode,
            },
            grace: {
              label: 'Grace (minutes)',
              type: 'number',
              defaultValue: company.late_grace_min,
            },
          }}
          onSubmit={({ mode, grace }) =>
            callAdmin(companyAdminEndpoints.updateCompany, {
              body: {
                attendance_mode: attendanceModeSchema.parse(mode),
                late_grace_min: Number(grace),
              },
            })
          }
        />
      )}
      <RecordList
        title="Employees"
        query={employees}
        emptyText="No employees."
        describeRecord={describeEmployee}
      />
    </>
  );
}
