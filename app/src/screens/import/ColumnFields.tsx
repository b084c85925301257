import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DescriptionSheet } from './DescriptionSheet';
import { useColumnOptions } from './useColumnOptions';
import type { ImportForm } from './useImportForm';
import type { StatementFile } from './useStatementFile';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { Section } from '../../components/ui/Section';
import { SelectField } from '../../components/ui/SelectField';
import { Text } from '../../components/ui/Text';
import {
  findMissingFields,
  getDescriptionColumns,
  toggleDescriptionColumn,
} from '../../domain/statements/mappings';
import { COLUMN_ROLES } from '../../domain/statements/mappingSchema';
import type { ColumnRole, StatementMapping } from '../../domain/statements/types';

type Field = ColumnRole | 'description';

function getMainFields({ columns }: StatementMapping): Field[] {
  const hasColumnPair = columns.debit !== undefined || columns.credit !== undefined;
  return [
    'date',
    'description',
    ...(hasColumnPair ? (['debit', 'credit'] as const) : (['amount'] as const)),
    'currency',
  ];
}

export function ColumnFields({ file, form }: { file: StatementFile; form: ImportForm }) {
  const { t } = useTranslation();
  const { mapping, setMapping, changeColumn } = form;
  const options = useColumnOptions(file);
  const [openField, setOpenField] = useState<Field>();
  const [isExpanded, setIsExpanded] = useState(false);

  const mainFields = getMainFields(mapping);
  const fields = isExpanded ? [...new Set([...mainFields, ...COLUMN_ROLES])] : mainFields;
  const missingFields = findMissingFields(mapping);
  const closeSheet = () => setOpenField(undefined);

  function formatColumns(field: Field): string {
    const indexes = field === 'description' ? getDescriptionColumns(mapping) : [mapping.columns[field] ?? -1];
    return indexes.flatMap((index) => options[index]?.label ?? []).join(' + ') || t('import.noColumn');
  }

  return (
    <Section title={t('import.columns')}>
      <Card className="gap-2 pb-2">
        {file.isRemembered && (
          <Text variant="caption" color="textSecondary">
            {t('import.remembered')}
          </Text>
        )}
        {fields.map((field) => {
          const missingField = missingFields.find((required) => required === field);
          return (
            <SelectField
              key={field}
              label={t(`import.fields.${field}`)}
              warning={missingField && t(`import.missing.${missingField}`)}
              value={formatColumns(field)}
              onPress={() => setOpenField(field)}
            />
          );
        })}
        <Button
          variant="link"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'import.fewerColumns' : 'import.moreColumns')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
      {openField === 'description' && (
        <DescriptionSheet
          options={options}
          selectedIndexes={getDescriptionColumns(mapping)}
          onToggle={(index) => setMapping(toggleDescriptionColumn(mapping, index))}
          onClose={closeSheet}
        />
      )}
      {openField && openField !== 'description' && (
        <OptionSheet<number | null>
          title={t(`import.fields.${openField}`)}
          options={
            openField === 'date' ? options : [...options, { value: null, label: t('import.noColumn') }]
          }
          value={mapping.columns[openField] ?? null}
          onSelect={(index) => changeColumn(openField, index)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
