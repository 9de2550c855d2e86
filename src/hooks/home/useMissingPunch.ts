import { findMissingPunch } from '../../services/home/missing-punch';
import { useNow } from '../app/useNow';
import { useCurrentAttendance } from './useCurrentAttendance';

export function useMissingPunch() {
  return findMissingPunch(useCurrentAttendance(), useNow());
}
