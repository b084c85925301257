import type { StartListening } from '../types';

export function startApplePayListeners(_startListening: StartListening): void {}
