import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import type { ChangedDay } from '@muster/domain/schedule/plan-changes';
import { useState } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { useReadMark } from '../api/useReadMark';
import { useServices } from '../app/useServices';

export function useUnseenChanges({ enabled = true } = {}) {
  return useApiQuery(scheduleEndpoints.getUnseenChanges, {}, { enabled });
}

/** Showing the changed days marks them as seen. They stay listed until the screen closes. */
export function usePlanChanges(isShown: boolean) {
  const { readMarks } = useServices();
  const query = useUnseenChanges();
  const [seenChanges, setSeenChanges] = useState<ChangedDay[]>([]);
  const changes = [...seenChanges, ...(query.data?.items ?? [])];
  const newestId = isShown ? query.data?.newest_change_id : null;

  useReadMark(newestId ?? undefined, id => {
    setSeenChanges(changes);
    readMarks.addMark({ entity: 'plan_change', id });
  });

  return { query, changes };
}
