import type { StartListening } from '../types';

export function startRateListeners(_startListening: StartListening): void {}
