import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';

export type CameraAccess = 'pending' | 'granted' | 'denied';

/** Asks for the camera once `isReadyToAsk`, and notices a permission that was granted in the system settings. */
export function useCameraAccess(isReadyToAsk: boolean) {
  const [permission, requestPermission, getPermission] = useCameraPermissions();
  const shouldAsk = isReadyToAsk && permission?.status === 'undetermined';

  useEffect(() => {
    if (shouldAsk) void requestPermission();
  }, [requestPermission, shouldAsk]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  const isDecided = isReadyToAsk && permission !== null && permission.status !== 'undetermined';
  const decidedAccess: CameraAccess = permission?.granted ? 'granted' : 'denied';
  return {
    access: isDecided ? decidedAccess : 'pending',
    requestAccess: () => (permission?.canAskAgain ? requestPermission() : Linking.openSettings()),
  };
}
