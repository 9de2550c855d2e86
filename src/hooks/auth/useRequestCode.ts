import { authEndpoints } from '@muster/domain/auth/endpoints';
import { useApiMutation } from '../api/useApiMutation';

export function useRequestCode() {
  return useApiMutation(authEndpoints.requestCode);
}
