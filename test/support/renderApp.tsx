import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestServices } from './createTestStore';
import { App } from '../../app/src/App';
import type { PersistedState } from '../../app/src/store/rootReducer';
import { createOnboardedState } from '../../dev/sampleData/createSampleState';
import { storeState } from '../../dev/sampleData/storeState';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Renders the whole app on the onboarded state plus `state`, and waits for Home. */
export async function renderApp(state: Partial<PersistedState> = {}, services = createTestServices()) {
  await storeState(services.keyValueStore, { ...createOnboardedState(), ...state });
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'Add spending' });
  return services;
}
