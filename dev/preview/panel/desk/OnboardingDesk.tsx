import { employeeAdminEndpoints } from '@muster/domain/employees/admin-endpoints';
import { getDisplayName } from '@muster/domain/employees/display-name';
import type { Employee } from '@muster/domain/employees/schemas';
import { callAdmin } from './admin-client';
import { MediaLink } from './parts/MediaLink';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const DECISIONS = [
  { status: 'approved', label: 'Approve', tone: 'primary' },
  { status: 'rejected', label: 'Reject', tone: 'danger' },
] as const;

/** Reads the single record, because the list masks the bank account. */
function SubmittedDetails({ id }: Pick<Employee, 'id'>) {
  const { data: joiner } = useAdminQuery(employeeAdminEndpoints.getEmployee, {
    params: { id },
  });
  return (
    joiner && (
      <>
        <p>
          {joiner.email ?? joiner.code} · {joiner.phone} · born{' '}
          {joiner.date_of_birth}
        </p>
        <p>{joiner.address}</p>
        <p>
          Account {joiner.bank_account} {joiner.bank_code}
        </p>
        {joiner.id_doc_path && (
          <MediaLink path={joiner.id_doc_path} label="ID photo" />
        )}
      </>
    )
  );
}

function describeJoiner(joiner: Employee): RecordRowProps {
  return {
    title: getDisplayName(joiner),
    status: joiner.onboarding_status,
    details: <SubmittedDetails id={joiner.id} />,
    noteLabel: 'What to correct',
    actions: DECISIONS.map(({ status, ...button }) => ({
      ...button,
      runAction: reviewer_note =>
        callAdmin(employeeAdminEndpoints.updateEmployee, {
          params: { id: joiner.id },
          body: { onboarding_status: status, reviewer_note },
        }),
    })),
  };
}

export function OnboardingDesk() {
  const query = useAdminQuery(employeeAdminEndpoints.listEmployees, {
    query: { status: 'pending_review' },
  });
  return (
    <RecordList
      title="New joiners"
      query={query}
      emptyText="Nobody is waiting for review."
      describeRecord={describeJoiner}
    />
  );
}
