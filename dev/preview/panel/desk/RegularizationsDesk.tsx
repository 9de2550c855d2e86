import { regularizationAdminEndpoints } from '@muster/domain/regularizations/admin-endpoints';
import type {
  Regularization,
  RegularizationDecision,
} from '@muster/domain/regularizations/schemas';
import { formatInstant } from '../format';
import { callAdmin } from './admin-client';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const { decideRegularization, listRegularizations } =
  regularizationAdminEndpoints;

function listActions(id: string): RecordRowProps['actions'] {
  const sendDecision = (body: RegularizationDecision) =>
    callAdmin(decideRegularization, { params: { id }, body });
  return [
    {
      label: 'Approve',
      tone: 'primary',
      runAction: note =>
        sendDecision({ status: 'approved', reviewer_note: note }),
    },
    {
      label: 'Reject',
      tone: 'danger',
      runAction: note =>
        sendDecision({ status: 'rejected', reviewer_note: note }),
    },
  ];
}

function describeRequest(request: Regularization): RecordRowProps {
  return {
    title: `Punch ${request.punch_type} · ${formatInstant(request.proposed_time)}`,
    employeeId: request.employee_id,
    status: request.status,
    details: `For ${request.date}\n${request.reason}`,
    noteLabel: 'Reviewer’s note',
    actions: request.status === 'pending' ? listActions(request.id) : [],
  };
}

export function RegularizationsDesk() {
  const requests = useAdminQuery(listRegularizations, { query: {} });
  return (
    <RecordList
      title="Regularizations"
      query={requests}
      emptyText="No regularizations."
      describeRecord={describeRequest}
    />
  );
}
