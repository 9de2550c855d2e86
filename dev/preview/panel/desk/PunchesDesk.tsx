import {
  punchCorrectionEndpoints,
  punchReviewEndpoints,
} from '@muster/domain/punches/admin-endpoints';
import { getPunchStatus } from '@muster/domain/punches/review-status';
import {
  punchTypeSchema,
  type AdminPunch,
  type PunchFlag,
} from '@muster/domain/punches/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import { DEMO_TIME_ZONE } from '../../../demo/logins';
import { formatInstant } from '../format';
import { callAdmin } from './admin-client';
import { DeskForm } from './parts/DeskForm';
import { MediaLink } from './parts/MediaLink';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';
import { useEmployeeNames } from './useEmployeeNames';

const { acceptPunches, createPunch, voidPunch } = punchCorrectionEndpoints;
const { listPunches, reviewPunches } = punchReviewEndpoints;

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

function listActions(punch: AdminPunch): RecordRowProps['actions'] {
  const { id, rejection_code: code } = punch;
  const status = getPunchStatus(punch);
  const awaitsReview =
    ['refused', 'flagged'].includes(status) && !punch.reviewed_at;
  const isStored = code === null || code === 'punch_order';
  return [
    awaitsReview && {
      label: 'Mark reviewed',
      runAction: () => callAdmin(reviewPunches, { body: { ids: [id] } }),
    },
    awaitsReview &&
      !isStored && {
        label: 'Accept',
        runAction: (reason = '') =>
          callAdmin(acceptPunches, { body: { ids: [id], reason } }),
      },
    isStored &&
      status !== 'voided' && {
        label: 'Void',
        runAction: (reason = '') =>
          callAdmin(voidPunch, { params: { id }, body: { reason } }),
      },
  ].flatMap(action => action || []);
}

function formatTitle({ type, taken_at }: AdminPunch): string {
  const time = taken_at ? formatInstant(taken_at) : 'unknown time';
  return `Punch ${type ?? 'of unknown type'} · ${time}`;
}

function CorrectionForm({ punches = [] }: { punches?: AdminPunch[] }) {
  const employeeNames = useEmployeeNames();
  const replaceable = punches
    .filter(punch => !punch.voided_at)
    .map(punch => [
      punch.id,
      `${employeeNames[punch.employee_id]}: ${formatTitle(punch)}`,
    ]);
  return (
    <DeskForm
      title="Add or replace a punch"
      fields={{
        employee_id: { label: 'Employee', options: employeeNames },
        replaced: {
          label: 'In place of',
          options: { '': 'No other punch', ...Object.fromEntries(replaceable) },
          isOptional: true,
        },
        type: { label: 'Type', options: { in: 'In', out: 'Out' } },
        date: { label: 'Date', type: 'date' },
        time: { label: 'Time', type: 'time' },
        reason: { label: 'Reason' },
      }}
      submitLabel="Save punch"
      onSubmit={({ replaced, type, date, time, ...fields }) =>
        callAdmin(createPunch, {
          body: {
            ...fields,
            type: punchTypeSchema.parse(type),
            taken_at: toIsoInstant(toEpochMs(date, time, DEMO_TIME_ZONE)),
            replaces_punch_id: replaced || null,
          },
        })
      }
    />
  );
}

function describePunch(punch: AdminPunch): RecordRowProps {
  return {
    title: formatTitle(punch),
    employeeId: punch.employee_id,
    status: getPunchStatus(punch),
    noteLabel: 'Reason',
    actions: listActions(punch),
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
  const punches = useAdminQuery(listPunches, {
    query: { limit: PAGE_SIZE },
  });
  const refusedPunches = useAdminQuery(listPunches, {
    query: { limit: PAGE_SIZE, status: 'rejected' },
  });

  return (
    <>
      <CorrectionForm punches={punches.data?.items} />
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
