import { trackingAdminEndpoints } from '@muster/domain/tracking/admin-endpoints';
import type { LocationPoint } from '@muster/domain/tracking/schemas';
import { formatInstant } from '../format';
import { RecordList } from './parts/RecordList';
import type { RecordRowProps } from './parts/RecordRow';
import { useAdminQuery } from './useAdminQuery';

const PAGE_SIZE = 20;

function describePoint(point: LocationPoint): RecordRowProps {
  const flags = [
    ...(point.mocked ? ['mock location'] : []),
    ...(point.time_verified === false ? ['unverified time'] : []),
  ];
  const facts = [
    `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`,
    `accurate to ${Math.ceil(point.accuracy_m)} m`,
    ...(point.battery_pct === null ? [] : [`battery ${point.battery_pct}%`]),
    ...flags,
  ];
  return {
    title: formatInstant(point.recorded_at),
    employeeId: point.employee_id,
    status: flags.length > 0 ? 'flagged' : undefined,
    details: facts.join(' · '),
  };
}

export function TrackingDesk() {
  const points = useAdminQuery(trackingAdminEndpoints.listPoints, {
    query: { limit: PAGE_SIZE, order: 'newest_first' },
  });

  return (
    <RecordList
      title="Latest location points"
      query={points}
      emptyText="No location points. Punch in as the field employee."
      describeRecord={describePoint}
    />
  );
}
