import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a new payroll ticket with `subject`. */
export function useAskPayroll() {
  const navigation = useNavigation();
  return (subject: string) =>
    navigation.navigate('TicketForm', { subject, category: 'payroll' });
}
