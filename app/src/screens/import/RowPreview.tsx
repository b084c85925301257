import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportForm } from './useImportForm';
import type { StatementFile } from './useStatementFile';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { findMissingFields } from '../../domain/statements/mappings';
import { previewRows } from '../../domain/statements/previewRows';
import type { ParsedRow, UnparseableRow } from '../../domain/statements/types';
import { useFormat } from '../../hooks/useFormat';

const PREVIEW_ROW_COUNT = 3;

function ParsedRowPreview({ row }: { row: ParsedRow }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  return (
    <ListRow
      title={row.description || t('import.noDescription')}
      subtitle={formatDate(row.date, 'full')}
      isSingleLine
      trailing={
        <Text variant="row" color={row.amount > 0 ? 'primaryText' : 'text'} isNumeric>
          {formatMoney(row.amount, row.currency, { hasPlusSign: true })}
        </Text>
      }
    />
  );
}

function UnparseableRowPreview({ row }: { row: UnparseableRow }) {
  const { t } = useTranslation();
  const line = t('import.line', { lineNumber: row.lineNumber });
  return (
    <ListRow
      title={t(`import.unparseable.${row.reason}`)}
      subtitle={row.offendingCell ? `${line} · ${row.offendingCell}` : line}
      isSingleLine
      trailing={<Icon name="alert-circle" size={22} color="warningText" />}
    />
  );
}

/** The first rows as the current mapping reads them, and the sign switch, whose effect shows there. */
export function RowPreview({ file, form }: { file: StatementFile; form: ImportForm }) {
  const { t } = useTranslation();
  const { mapping, account, setMapping } = form;
  const [missingField] = findMissingFields(mapping);
  const rows = useMemo(
    () =>
      missingField
        ? []
        : previewRows(file.table, { ...file.layout, mapping }, account.currency, PREVIEW_ROW_COUNT),
    [file, mapping, account.currency, missingField],
  );
  return (
    <Section title={t('import.preview')}>
      <ListCard>
        {rows.length === 0 && (
          <Text color="textSecondary" className="py-4">
            {t(missingField ? `import.missing.${missingField}` : 'import.emptyPreview')}
          </Text>
        )}
        {rows.map((row) =>
          'reason' in row ? (
            <UnparseableRowPreview key={row.lineNumber} row={row} />
          ) : (
            <ParsedRowPreview key={row.lineNumber} row={row} />
          ),
        )}
        <SwitchRow
          title={t('import.flipSigns')}
          subtitle={t('import.flipSignsHint')}
          isOn={mapping.isSpendingPositive}
          onChange={(isSpendingPositive) => setMapping({ ...mapping, isSpendingPositive })}
        />
      </ListCard>
    </Section>
  );
}
