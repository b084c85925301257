import type { StartListening } from '../types';

export function startSettingsListeners(_startListening: StartListening): void {}
