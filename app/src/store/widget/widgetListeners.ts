import type { StartListening } from '../types';

export function startWidgetListeners(_startListening: StartListening): void {}
