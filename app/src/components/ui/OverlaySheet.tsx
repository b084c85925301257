import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet for the app's root that can open at any moment. It is a plain view, because iOS refuses to
 * present a Modal while another one or a system picker is on screen, and the refused Modal blocks all touches.
 */
export function OverlaySheet(props: SheetProps) {
  const { onClose } = props;

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View className="absolute inset-0 overflow-hidden">
      <SheetPanel {...props} />
    </View>
  );
}
