import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the form of a new payroll ticket, filled in. */
export function useAskPayroll() {
  const navigation = useNavigation();
  return (subject: string, message?: string) =>
    navigation.navigate('TicketForm', {
      subject,
      message,
      category: 'payroll',
    });
}
