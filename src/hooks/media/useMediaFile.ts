import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadMediaFile } from '../../services/media/media-cache';
import { useServices } from '../app/useServices';

/** `data` is the local URI of the employee's upload at the server's `path`. */
export function useMediaFile(
  path: string,
  { enabled = true } = {},
): UseQueryResult<string> {
  const services = useServices();
  return useQuery({
    queryKey: ['media', path],
    queryFn: () => loadMediaFile(services, path),
    enabled,
    staleTime: Infinity,
    meta: { dependsOn: [] },
  });
}
