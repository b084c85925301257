import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../hooks/useServices';

/** Returns to Home when the user taps the widget. A screen with unsaved edits asks first. */
export function useWidgetPress(): void {
  const navigation = useNavigation();
  const { homeWidget } = useServices();
  useEffect(
    () => homeWidget.subscribeToPress(() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })),
    [homeWidget, navigation],
  );
}
