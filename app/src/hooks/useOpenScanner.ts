import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from './useStore';
import { selectRemainingScanCount } from '../store/scans/scanSelectors';

/** Returns a function that opens the scanner, or the paywall when the month's free scans are used up. */
export function useOpenScanner(): () => void {
  const navigation = useNavigation();
  const hasScansLeft = useAppSelector((state) => selectRemainingScanCount(state) > 0);
  return () => {
    if (hasScansLeft) navigation.navigate('Scan');
    else navigation.navigate('Paywall', { reason: 'scanQuota', nextScreen: 'Scan' });
  };
}
