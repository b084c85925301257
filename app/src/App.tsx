import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { FailureView } from './components/FailureView';
import { ToastHost } from './components/ui/toast';
import { WriteFailureBanner } from './components/WriteFailureBanner';
import { FONT_ASSETS } from './constants/fonts';
import { useLoadedStore } from './hooks/useLoadedStore';
import { useRuntimeEvents } from './hooks/useRuntimeEvents';
import { ServicesContext } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { RootNavigator } from './navigation/RootNavigator';
import { ConfirmProvider } from './providers/ConfirmProvider';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { LanguageProvider } from './providers/LanguageProvider';
import type { Services } from './services/Services';
import { selectLanguage } from './store/settings/settingsSlice';

function LoadedApp() {
  useRuntimeEvents();
  return (
    <LanguageProvider language={useAppSelector(selectLanguage)}>
      <ErrorBoundary>
        <ConfirmProvider>
          <RootNavigator />
          <ToastHost />
        </ConfirmProvider>
      </ErrorBoundary>
      <WriteFailureBanner />
    </LanguageProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { store, hasFailed, retry } = useLoadedStore(services);
  const isReady = (areFontsLoaded || fontError !== null) && (store !== undefined || hasFailed);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {store ? (
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <LoadedApp />
            </StoreProvider>
          </ServicesContext>
        ) : (
          <LanguageProvider language={null}>
            <FailureView kind="loadFailed" onRetry={retry} />
          </LanguageProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
