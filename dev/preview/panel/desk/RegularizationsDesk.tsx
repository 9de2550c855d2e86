import { regularizationAdminEndpoints } from '@muster/domain/regularizations/admin-endpoints';
import {
  groupRequests,
  type RegularizationRequest,
} from '@muster/domain/regularizations/requests';
import type {
  Regularization,
  RegularizationDecision,
} from '@muster/domain/regularizations/schemas';
import { REGULARIZATION_TRANSITIONS } from '@muster/domain/regularizations/status';
import { formatInstant } from '../format';
import { callAdmin } from './admin-client';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const { decideRegularization, listRegularizations } =
  regularizationAdminEndpoints;

function listActions({
  id,
  status,
}: Regularization): RecordRowProps['actions'] {
  const decisions = [
    { to: 'approved', label: 'Approve', tone: 'primary' },
    {
      to: 'rejected',
      label: status === 'approved' ? 'Reverse' : 'Reject',
      tone: 'danger',
    },
  ] as const;
  const sendDecision = (body: RegularizationDecision) =>
    callAdmin(decideRegularization, { params: { id }, body });
  return decisions
    .filter(({ to }) => REGULARIZATION_TRANSITIONS[status].includes(to))
    .map(({ to, label, tone }) => ({
      label,
      tone,
      runAction: note => sendDecision({ status: to, reviewer_note: note }),
    }));
}

function describeChange({
  punch_type,
  proposed_time,
  replaced_punch,
}: Regularization): string {
  return [
    replaced_punch &&
      `Remove ${replaced_punch.type} · ${formatInstant(replaced_punch.taken_at)}`,
    proposed_time && `Add ${punch_type} · ${formatInstant(proposed_time)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function describeRequest(request: RegularizationRequest): RecordRowProps {
  const [first] = request;
  return {
    title: `${first.created_by ? 'Correction of' : 'Request for'} ${first.date}`,
    employeeId: first.employee_id,
    status: first.status,
    details: [...request.map(describeChange), first.reason].join('\n'),
    noteLabel: 'Reviewer’s note',
    actions: listActions(first),
  };
}

export function RegularizationsDesk() {
  const { data, error } = useAdminQuery(listRegularizations, { query: {} });
  const items = groupRequests(data?.items ?? []).map(request => ({
    id: request[0].request_id,
    request,
  }));
  return (
    <RecordList
      title="Regularizations"
      query={{ data: data && { items }, error }}
      emptyText="No regularizations."
      describeRecord={({ request }) => describeRequest(request)}
    />
  );
}
