import { authEndpoints } from '@muster/domain/auth/endpoints';
import { useMutation } from '@tanstack/react-query';
import { codeSent } from '../../redux/auth-slice';
import { sendWrite } from '../../services/writes/send-write';
import { useServices } from '../app/useServices';

export function useRequestCode() {
  const services = useServices();
  return useMutation({
    mutationFn: (email: string) =>
      sendWrite(services, authEndpoints.requestCode, { body: { email } }),
    onSuccess({ expires_in_seconds }, email) {
      const sentAt = services.device.clock.now();
      const expiresAt = sentAt + expires_in_seconds * 1000;
      services.store.dispatch(codeSent({ email, sentAt, expiresAt }));
    },
  });
}
