import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { DayHeader } from './DayHeader';
import { TransactionRow } from '../../../components/TransactionRow';
import { Card, ListCardSegment } from '../../../components/ui/Card';
import { SCROLL_BOTTOM_PADDING } from '../../../components/ui/Screen';
import type { TransactionFilter } from '../../../domain/ledger/transactionFilter';
import type { TransactionMatch } from '../../../domain/search/filterTransactions';
import { getMatchedText } from '../../../domain/search/getMatchedText';
import { type DayGroup, groupByDay } from '../../../domain/search/groupByDay';

/** FlashList keeps a layout for every item, so it gets more only as the user scrolls. */
const PAGE_SIZE = 200;
/** FlashList would otherwise hold the first visible row in place and hide a new transaction above it. */
const SCROLL_ANCHORING = { disabled: true };
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: SCROLL_BOTTOM_PADDING };

type ListItem =
  | { type: 'day'; key: string; day: DayGroup }
  | { type: 'transaction'; key: string; match: TransactionMatch; isFirst: boolean; isLast: boolean };

const getItemKey = ({ key }: ListItem) => key;
const getItemType = ({ type }: ListItem) => type;

function toListItems(day: DayGroup): ListItem[] {
  const rows = day.matches.map((match, index): ListItem => ({
    type: 'transaction',
    key: match.transaction.id,
    match,
    isFirst: index === 0,
    isLast: index === day.matches.length - 1,
  }));
  return [{ type: 'day', key: day.date, day }, ...rows];
}

interface DayGroupListProps {
  matches: readonly TransactionMatch[];
  /** The filter that gave `matches`. When it changes, the list returns to its top. */
  filter: TransactionFilter;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function DayGroupList({ matches, filter, header, emptyState }: DayGroupListProps) {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [paging, setPaging] = useState({ filter, matchCount: PAGE_SIZE });
  const matchCount = paging.filter === filter ? paging.matchCount : PAGE_SIZE;
  const items = useMemo(() => groupByDay(matches, matchCount).flatMap(toListItems), [matches, matchCount]);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  function showNextPage() {
    if (matchCount < matches.length) setPaging({ filter, matchCount: items.length + PAGE_SIZE });
  }

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'day') return <DayHeader day={item.day} />;
    const { match, isFirst, isLast } = item;
    return (
      <ListCardSegment isFirst={isFirst} isLast={isLast}>
        <TransactionRow
          transaction={match.transaction}
          detail={getMatchedText(match, filter.searchText)}
          partialAmount={match.amount}
        />
      </ListCardSegment>
    );
  }

  // FlashList 2.0.2 can stay blank when its data returns after being empty, so it is mounted anew.
  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
        <Card className="mt-4">{emptyState}</Card>
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={showNextPage}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
