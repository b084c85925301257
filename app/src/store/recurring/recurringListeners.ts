import type { StartListening } from '../types';

export function startRecurringListeners(_startListening: StartListening): void {}
