import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChargeRows, hasCharges } from './ChargeRows';
import { ChargesSheet } from './ChargesSheet';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { INCOME_CATEGORY_ID, OTHER_CATEGORY_ID } from '../../domain/ledger/category';
import type { LineItem, ReceiptDetails } from '../../domain/ledger/transaction';
import { findMainCategoryId } from '../../domain/receipts/receiptDetails';
import { isUncertainItem } from '../../domain/receipts/receiptDraft';
import { useServices } from '../../hooks/useServices';
import { saveEntity } from '../../store/saveEntity';
import { CategorySheet } from '../pickers/CategorySheet';
import { ListCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

type OpenSheet = { kind: 'newItem' | 'item' | 'category'; item: LineItem } | { kind: 'charges' };

interface ReceiptItemsProps {
  receipt: ReceiptDetails;
  /** Makes the items and charges editable. */
  onChange?(receipt: ReceiptDetails): void;
  /** Outlines the items that the recogniser was unsure of. */
  isUnderReview?: boolean;
  /** The category of the first item that is added. */
  defaultCategoryId?: string;
}

/** The items of a receipt with their discounts, followed by its basket discount, tax and tip. */
export function ReceiptItems({
  receipt,
  onChange,
  isUnderReview = false,
  defaultCategoryId = OTHER_CATEGORY_ID,
}: ReceiptItemsProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [sheet, setSheet] = useState<OpenSheet>();
  const { items, currency } = receipt;
  const closeSheet = () => setSheet(undefined);

  function submitReceipt(changedReceipt: ReceiptDetails) {
    closeSheet();
    onChange?.(changedReceipt);
  }

  const saveItem = (item: LineItem) => submitReceipt({ ...receipt, items: saveEntity(items, item) });
  const deleteItem = (item: LineItem) =>
    submitReceipt({ ...receipt, items: items.filter(({ id }) => id !== item.id) });

  function addItem() {
    const categoryId = findMainCategoryId(items) ?? defaultCategoryId;
    const item = {
      id: createId(),
      name: '',
      qty: '1',
      unitPrice: '0',
      discount: 0,
      total: 0,
      categoryId,
      confidence: 1,
    };
    setSheet({ kind: 'newItem', item });
  }

  return (
    <Section
      title={items.length > 0 ? t('common.itemCount', { count: items.length }) : t('scan.item.sectionTitle')}
      action={onChange && { label: t('scan.item.add'), onPress: addItem }}
    >
      <ListCard>
        {items.length === 0 && (
          <Text color="textSecondary" className="py-4">
            {t('scan.item.empty')}
          </Text>
        )}
        {items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            currency={currency}
            isUncertain={isUnderReview && isUncertainItem(item)}
            onEdit={onChange && (() => setSheet({ kind: 'item', item }))}
            onRecategorize={onChange && (() => setSheet({ kind: 'category', item }))}
          />
        ))}
        {(onChange || hasCharges(receipt)) && (
          <ChargeRows receipt={receipt} onPress={onChange && (() => setSheet({ kind: 'charges' }))} />
        )}
      </ListCard>

      {sheet?.kind === 'newItem' && (
        <ItemSheet item={sheet.item} currency={currency} onSubmit={saveItem} onClose={closeSheet} />
      )}
      {sheet?.kind === 'item' && (
        <ItemSheet
          item={sheet.item}
          currency={currency}
          onSubmit={saveItem}
          onDelete={() => deleteItem(sheet.item)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'category' && (
        <CategorySheet
          title={sheet.item.name}
          value={sheet.item.categoryId}
          hiddenIds={[INCOME_CATEGORY_ID]}
          onSelect={(categoryId) => saveItem({ ...sheet.item, categoryId })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'charges' && (
        <ChargesSheet receipt={receipt} onSubmit={submitReceipt} onClose={closeSheet} />
      )}
    </Section>
  );
}
