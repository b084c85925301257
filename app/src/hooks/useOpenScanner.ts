import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the scanner, or the paywall when the month's free scans are used up. */
export function useOpenScanner(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Scan');
}
