import { useQuery } from '@tanstack/react-query';
import { useServices } from '../app/useServices';

/** The state of the profile's request. Screens read the result with `useProfile`. */
export function useProfileQuery() {
  return useQuery(useServices().profile.queryOptions);
}
