import { companyAdminEndpoints } from '@muster/domain/company/admin-endpoints';
import { attendanceModeSchema } from '@muster/domain/company/schemas';
import { weekOffsSchema } from '@muster/domain/schedule/week-offs';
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
            weekOffs: {
              label: 'Week-offs, such as sun,sat2,sat4',
              defaultValue: company.week_offs.join(),
              isOptional: true,
            },
          }}
          onSubmit={({ mode, grace, weekOffs }) =>
            callAdmin(companyAdminEndpoints.updateCompany, {
              body: {
                attendance_mode: attendanceModeSchema.parse(mode),
                late_grace_min: Number(grace),
                week_offs: weekOffsSchema.parse(weekOffs.match(/\w+/g) ?? []),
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
