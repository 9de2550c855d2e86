import { companyAdminEndpoints } from '@muster/domain/company/admin-endpoints';
import { attendanceModeSchema } from '@muster/domain/company/schemas';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { useAdminQuery } from './useAdminQuery';

const ATTENDANCE_MODES = {
  selfie_location: 'Selfie + Location',
  selfie: 'Selfie',
  location: 'Location',
};

export function CompanyDesk() {
  const { data: company } = useAdminQuery(companyAdminEndpoints.getCompany, {});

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
      {company && (
        <DeskForm
          title="Dates and zone"
          submitLabel="Save dates and zone"
          fields={{
            attendance_starts_on: {
              label: 'Attendance starts',
              type: 'date',
              defaultValue: company.attendance_starts_on,
            },
            timezone: {
              label: 'Time zone, from tomorrow',
              defaultValue: company.timezone,
            },
          }}
          onSubmit={body =>
            callAdmin(companyAdminEndpoints.updateCompany, { body })
          }
        />
      )}
    </>
  );
}
