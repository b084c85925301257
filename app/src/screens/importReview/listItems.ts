import { type ImportReview, type ReviewRow, ROW_GROUPS } from '../../domain/imports/types';
import type { UnparseableRow } from '../../domain/statements/types';

export const SECTION_NAMES = [...ROW_GROUPS, 'unparseable'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/** A section's name stands for its heading. Rows are not wrapped, which would double 100,000 objects. */
export type ListItem = SectionName | ReviewRow | UnparseableRow;

export interface ListSection {
  name: SectionName;
  rowCount: number;
  /** The index of the heading in the list. An empty section has no items. */
  startIndex: number;
}

export function createListItems({ rowsByGroup }: ImportReview, unparseableRows: readonly UnparseableRow[]) {
  let items: ListItem[] = [];
  const sections = SECTION_NAMES.map((name): ListSection => {
    const rows = name === 'unparseable' ? unparseableRows : rowsByGroup[name];
    const startIndex = items.length;
    if (rows.length > 0) items = items.concat(name, rows);
    return { name, rowCount: rows.length, startIndex };
  });
  return { items, sections };
}

export function findSection(sections: readonly ListSection[], itemIndex: number): ListSection | undefined {
  return sections.find(({ startIndex, rowCount }) => rowCount > 0 && itemIndex <= startIndex + rowCount);
}

export function getItemType(item: ListItem): string {
  if (typeof item === 'string') return 'heading';
  return 'parsed' in item ? 'row' : 'line';
}

export function getItemKey(item: ListItem): string {
  if (typeof item === 'string') return item;
  return 'parsed' in item ? `row ${item.index}` : `line ${item.lineNumber}`;
}
