import type { Home } from '@muster/domain/home/endpoints';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { buildHomeQuery } from '../../services/home/home-query';
import { useServices } from '../app/useServices';

/** Pass `data.attendance` through `useWithLocalPunches` before reading it. */
export function useHome(): UseQueryResult<Home> {
  return useQuery(buildHomeQuery(useServices()));
}
