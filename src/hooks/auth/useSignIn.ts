import { useMutation } from '@tanstack/react-query';
import { assertOnline } from '../../services/http/api-error';
import { useServices } from '../app/useServices';

export function useSignIn() {
  const { auth, device } = useServices();
  return useMutation({
    onMutate: () => assertOnline(device.network),
    mutationFn: auth.signIn,
  });
}
