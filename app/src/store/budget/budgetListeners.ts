import type { StartListening } from '../types';

export function startBudgetListeners(_startListening: StartListening): void {}
