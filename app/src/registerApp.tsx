import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { installTextDecoder } from './domain/statements/installTextDecoder';
import type { Services } from './services/Services';

export function registerApp(services: Services): void {
  installTextDecoder();
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
