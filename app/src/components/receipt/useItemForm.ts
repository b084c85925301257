import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LineItem } from '../../domain/ledger/transaction';
import { computeItemTotal, computeUnitPrice } from '../../domain/receipts/receiptDetails';
import { useFormat } from '../../hooks/useFormat';
import { createItemFormSchema } from '../../schemas/receiptForms';

/** The form of one item. It keeps `qty × unitPrice − discount = total` true while the user types. */
export function useItemForm(item: LineItem, currency: string) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatMoneyInput } = useFormat();
  const schema = createItemFormSchema(t, currency);
  const isBlank = item.name === '' && item.total === 0;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: item.name,
      qty: formatDecimalInput(item.qty),
      unitPrice: isBlank ? '' : formatDecimalInput(item.unitPrice),
      discount: item.discount === 0 ? '' : formatMoneyInput(item.discount, currency),
      total: isBlank ? '' : formatMoneyInput(item.total, currency),
    },
  });

  function updateTotal() {
    const { data } = schema.pick({ qty: true, unitPrice: true, discount: true }).safeParse(form.getValues());
    if (data)
      form.setValue('total', formatMoneyInput(computeItemTotal(data, currency), currency), {
        shouldValidate: true,
      });
  }

  function updateUnitPrice() {
    const { data } = schema.pick({ qty: true, total: true, discount: true }).safeParse(form.getValues());
    if (data)
      form.setValue('unitPrice', formatDecimalInput(computeUnitPrice(data, currency)), {
        shouldValidate: true,
      });
  }

  return { form, updateTotal, updateUnitPrice };
}
