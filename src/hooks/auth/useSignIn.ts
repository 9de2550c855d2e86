import { useOnlineMutation } from '../api/useOnlineMutation';
import { useServices } from '../app/useServices';

export function useSignIn() {
  return useOnlineMutation(useServices().auth.signIn, { changes: [] });
}
