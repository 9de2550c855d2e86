import { useScreenReaderAlert } from '../../hooks/feedback/useScreenReaderAlert';
import { Text } from '../text/Text';

interface FormErrorProps {
  message: string | null | undefined;
  align?: 'center';
}

export function FormError({ message, align }: FormErrorProps) {
  useScreenReaderAlert(message);
  return message ? (
    <Text role="alert" color="bad" align={align}>
      {message}
    </Text>
  ) : null;
}
