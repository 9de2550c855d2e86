import { punchAdminEndpoints } from '@muster/domain/punches/admin-endpoints';
import type { AdminPunch, PunchFlag } from '@muster/domain/punches/schemas';
import { formatInstant } from '../format';
import { MediaLink } from './parts/MediaLink';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const PAGE_SIZE = 12;

const FLAG_LABELS: Record<PunchFlag, string> = {
  outside_site: 'outside the site',
  mock_location: 'mock location',
  offline: 'uploaded late',
  clock_skew: 'wrong phone clock',
  selfie_missing: 'selfie missing',
  time_unverified: 'unverified time',
  old_mode: 'previous attendance mode',
};

function listFacts(punch: AdminPunch): string[] {
  const flags = punch.flags.map(flag => FLAG_LABELS[flag]).join(', ');
  return [
    punch.rejection_code &&
      `Refused: ${punch.rejection_code.replaceAll('_', ' ')}`,
    punch.reason && `Regularized: ${punch.reason}`,
    punch.inside_site && 'Inside the site',
    punch.accuracy_m !== null && `Accurate to ${Math.ceil(punch.accuracy_m)} m`,
    flags && `Flagged: ${flags}`,
  ].flatMap(fact => fact || []);
}

function getStatus({ rejection_code, flags }: AdminPunch): string | undefined {
  if (rejection_code) {
    return 'rejected';
  }
  return flags.length > 0 ? 'flagged' : undefined;
}

function describePunch(punch: AdminPunch): RecordRowProps {
  const time = punch.taken_at ? formatInstant(punch.taken_at) : 'unknown time';
  return {
    title: `Punch ${punch.type ?? 'of unknown type'} · ${time}`,
    employeeId: punch.employee_id,
    status: getStatus(punch),
    details: (
      <div className="row">
        <div>{listFacts(punch).join('\n')}</div>
        {punch.selfie_path && (
          <MediaLink path={punch.selfie_path} label="Selfie" />
        )}
      </div>
    ),
  };
}

export function PunchesDesk() {
  const punches = useAdminQuery(punchAdminEndpoints.listPunches, {
    query: { limit: PAGE_SIZE, status: 'accepted' },
  });
  const refusedPunches = useAdminQuery(punchAdminEndpoints.listPunches, {
    query: { limit: PAGE_SIZE, status: 'rejected' },
  });

  return (
    <>
      <RecordList
        title="Latest punches"
        query={punches}
        emptyText="No punches."
        describeRecord={describePunch}
      />
      <RecordList
        title="Refused punches"
        query={refusedPunches}
        emptyText="No refused punches."
        describeRecord={describePunch}
      />
    </>
  );
}
