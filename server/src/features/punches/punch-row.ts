import type { AdminPunch } from '@muster/domain/punches/schemas';

type RequiredField =
  'id' | 'employee_id' | 'type' | 'taken_at' | 'source' | 'synced_at';

export function buildPunchRow(
  fields: Pick<AdminPunch, RequiredField> & Partial<AdminPunch>,
): AdminPunch {
  return {
    lat: null,
    lng: null,
    accuracy_m: null,
    selfie_path: null,
    inside_site: null,
    site_id: null,
    flags: [],
    regularized_date: null,
    reason: null,
    device_taken_at: null,
    device_sent_at: null,
    rejection_code: null,
    voided_at: null,
    reviewed_at: null,
    ...fields,
  };
}
