import type { DecimalSeparator } from '@tallyroll/common/amountText';
import { useTranslation } from 'react-i18next';

import type { ImportForm } from './useImportForm';
import type { StatementFile } from './useStatementFile';
import { CurrencyField, PickerField } from '../../components/pickers/PickerFields';
import { Card } from '../../components/ui/Card';
import { OptionSheet, type PickerProps } from '../../components/ui/OptionSheet';
import { Section } from '../../components/ui/Section';
import { hasAmbiguousAmounts } from '../../domain/statements/mappings';
import { DATE_ORDERS } from '../../domain/statements/mappingSchema';
import type { DateOrder } from '../../domain/statements/types';

const NUMBER_EXAMPLES = { '.': '1,234.56', ',': '1.234,56' } as const;
const NUMBER_FORMAT_OPTIONS = (['.', ','] as const).map((value) => ({
  value,
  label: NUMBER_EXAMPLES[value],
}));

function DateOrderSheet(props: PickerProps<DateOrder>) {
  const { t } = useTranslation();
  const options = DATE_ORDERS.map((value) => ({ value, label: t(`import.dateOrders.${value}`) }));
  return <OptionSheet {...props} title={t('import.dateOrder')} options={options} />;
}

function NumberFormatSheet(props: PickerProps<DecimalSeparator>) {
  const { t } = useTranslation();
  return <OptionSheet {...props} title={t('import.numberFormat')} options={NUMBER_FORMAT_OPTIONS} />;
}

export function FormatFields({ file, form }: { file: StatementFile; form: ImportForm }) {
  const { t } = useTranslation();
  const { mapping, account, dateAmbiguity } = form;
  const hasCurrencyField = mapping.columns.currency === undefined;
  // While the dates are ambiguous, DateOrderQuestion sets the order.
  const hasDateOrderField = dateAmbiguity === null;
  const hasNumberFormatField = hasAmbiguousAmounts(file.table, { ...file.layout, mapping });
  if (!hasCurrencyField && !hasDateOrderField && !hasNumberFormatField) return null;
  return (
    <Section title={t('import.formats')}>
      <Card className="gap-2">
        {hasCurrencyField && (
          <CurrencyField
            label={t('import.fileCurrency')}
            value={mapping.currency ?? account.currency}
            onChange={form.changeCurrency}
          />
        )}
        {hasDateOrderField && (
          <PickerField
            Picker={DateOrderSheet}
            label={t('import.dateOrder')}
            value={mapping.dateOrder}
            valueLabel={t(`import.dateOrders.${mapping.dateOrder}`)}
            onChange={form.changeDateOrder}
          />
        )}
        {hasNumberFormatField && (
          <PickerField
            Picker={NumberFormatSheet}
            label={t('import.numberFormat')}
            value={mapping.decimalSeparator}
            valueLabel={NUMBER_EXAMPLES[mapping.decimalSeparator]}
            onChange={(decimalSeparator) => form.setMapping({ ...mapping, decimalSeparator })}
          />
        )}
      </Card>
    </Section>
  );
}
