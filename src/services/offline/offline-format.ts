import { attendanceInputsSchema } from '@muster/domain/attendance/schemas';
import { isEmployedOn } from '@muster/domain/employees/employment';
import { profileSchema, type Profile } from '@muster/domain/employees/schemas';
import { DEFAULT_PAY_RULES } from '@muster/domain/timesheets/pay-rules';
import { z } from 'zod';
import type { KeyValueStore } from '../../device/storage';
import { parseStoredJson } from '../storage/stored-value';

/** A release that adds a required field raises this, and upgrades the stored data. */
export const OFFLINE_FORMAT_VERSION = 2;

export const offlineDataSchema = z.object({
  version: z.literal(OFFLINE_FORMAT_VERSION),
  profile: profileSchema,
  /** The sites, plans and punches around today. Absent until Home has loaded. */
  attendance: attendanceInputsSchema.optional(),
});

export type OfflineData = z.infer<typeof offlineDataSchema>;

/** Version 1, of app 1.0, had a storage key for each part. */
export const VERSION_1_KEYS = ['profile', 'attendance'] as const;

const recordSchema = z.looseObject({});

// The added fields take the values that the server's migrations gave them.
const version1ProfileSchema = z
  .looseObject({ company: recordSchema })
  .transform(profile =>
    profileSchema.parse({
      ...profile,
      earlier_periods: [],
      earlier_assignments: [],
      other_site_ids: [],
      rostered_only: false,
      company: {
        ...profile.company,
        ...DEFAULT_PAY_RULES,
        earlier_timezones: [],
        attendance_starts_on: profile.joined_on,
        max_offline_days: 14,
      },
    }),
  );

function createVersion1AttendanceSchema(profile: Profile) {
  const value = z.looseObject({
    plans: z.array(z.looseObject({ date: z.string() })),
    punches: z.array(recordSchema),
    approved_leave: z.array(recordSchema),
  });
  return z
    .object({ employeeId: z.literal(profile.id), value })
    .transform(({ value: inputs }) =>
      attendanceInputsSchema.parse({
        ...inputs,
        plans: inputs.plans.map(plan => ({
          ...plan,
          site_id: profile.site_id,
          site_name: profile.site?.name ?? null,
          is_site_rostered: false,
          timezone: inputs.timezone,
          is_employed: isEmployedOn(profile, plan.date),
          is_attendance_required: isEmployedOn(profile, plan.date),
        })),
        punches: inputs.punches.map(punch => ({
          ...punch,
          site_id: null,
          site_name: null,
        })),
        approved_leave: inputs.approved_leave.map(leave => ({
          ...leave,
          paid: true,
          applied_on: leave.start_date,
          cancelled_dates: [],
        })),
      }),
    );
}

export function readVersion1(store: KeyValueStore): OfflineData | undefined {
  const [profileText, attendanceText] = VERSION_1_KEYS.map(key =>
    store.getItem(key),
  );
  const profile = parseStoredJson(profileText, version1ProfileSchema);
  return (
    profile && {
      version: OFFLINE_FORMAT_VERSION,
      profile,
      attendance: parseStoredJson(
        attendanceText,
        createVersion1AttendanceSchema(profile),
      ),
    }
  );
}
