import { findMissingOut } from '../../services/home/missing-out';
import { useNow } from '../app/useNow';
import { useCurrentAttendance } from './useCurrentAttendance';

export function useMissingOut() {
  return findMissingOut(useCurrentAttendance(), useNow());
}
