import type { StartListening } from '../types';

export function startScanListeners(_startListening: StartListening): void {}
