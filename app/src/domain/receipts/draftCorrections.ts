import type { RecognizedReceipt } from '@tallyroll/common/api/scan';

import { getItemRecategorizations } from './getItemRecategorizations';
import type { ReceiptDraft } from './receiptDraft';
import type { CategoryCorrection, NameCorrection } from '../categorization/correction';

/** Returns the names that the user edited, each with the recogniser's reading of it. */
export function getNameCorrections(
  recognition: RecognizedReceipt,
  initialDraft: ReceiptDraft,
  draft: ReceiptDraft,
): NameCorrection[] {
  const corrections: NameCorrection[] = [];
  if (recognition.store && draft.store !== initialDraft.store) {
    corrections.push({ field: 'store', recognizedName: recognition.store, correctedName: draft.store });
  }
  for (const { id, name } of draft.receipt.items) {
    const recognizedName = recognition.lineItems[Number(id)]?.name;
    if (recognizedName && name !== initialDraft.receipt.items[Number(id)]?.name) {
      corrections.push({ field: 'item', recognizedName, correctedName: name });
    }
  }
  return corrections;
}

export function getDraftRecategorizations(
  initialDraft: ReceiptDraft,
  draft: ReceiptDraft,
): Omit<CategoryCorrection, 'id' | 'at'>[] {
  const itemChanges = getItemRecategorizations(draft.store, initialDraft.receipt, draft.receipt);
  if (draft.store === '' || draft.categoryId === initialDraft.categoryId) return itemChanges;
  const storeChange = {
    merchant: draft.store,
    fromCategoryId: initialDraft.categoryId,
    toCategoryId: draft.categoryId,
  };
  return [storeChange, ...itemChanges];
}
