import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementFile } from './useStatementFile';
import type { Option } from '../../components/ui/OptionSheet';
import { cleanCell, collapseWhitespace } from '../../domain/statements/parsing/cellText';
import { sampleRows } from '../../domain/statements/sampleRows';

const EXAMPLE_COUNT = 3;

/** Returns one option for each column of `file`: its name, or its number, above examples of its values. */
export function useColumnOptions({ table, layout }: StatementFile): Option<number>[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const sample = sampleRows(table.rows, layout.firstDataRowIndex);
    return Array.from({ length: layout.columnCount }, (_, index) => {
      const values = new Set(
        sample.map((cells) => collapseWhitespace(cleanCell(cells[index]))).filter(Boolean),
      );
      return {
        value: index,
        label:
          collapseWhitespace(layout.columnNames[index] ?? '') ||
          t('import.columnNumber', { number: index + 1 }),
        subtitle: [...values].slice(0, EXAMPLE_COUNT).join(' · '),
      };
    });
  }, [table, layout, t]);
}
