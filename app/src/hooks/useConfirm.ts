import { createContext, use } from 'react';

import type { IconName } from '../components/ui/Icon';

export interface ConfirmRequest {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (request: ConfirmRequest) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks a question in a sheet and resolves to the answer. An open Sheet covers it. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}
