import {
  getTrackingState,
  type TrackingProblem,
} from '@muster/domain/tracking/status';
import { useIsApproved } from '../../hooks/auth/useIsApproved';
import { useTrackingStatus } from '../../hooks/tracking/useTrackingStatus';
import { ProblemNotices } from './ProblemNotices';

const PERMISSION_PROBLEMS: TrackingProblem[] = [
  'no_permission',
  'no_background',
];

/** The most severe problem. Off duty, only a missing permission is reported. */
export function TrackingWarning() {
  const status = useTrackingStatus();
  const isApproved = useIsApproved();
  if (!status || !isApproved) {
    return null;
  }

  const isOnDuty = getTrackingState(status) !== 'off';
  const problems = status.problems.filter(
    problem => isOnDuty || PERMISSION_PROBLEMS.includes(problem),
  );
  return <ProblemNotices problems={problems.slice(0, 1)} />;
}
