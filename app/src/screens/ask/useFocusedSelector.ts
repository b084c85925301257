import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';

/** Keeps the last value while the screen is hidden, so that work which depends on it does not delay other screens. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => previous === next || !isFocused);
}
