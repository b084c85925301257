import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileLine } from './FileLine';
import { getItemKey, getItemType, type ListItem, type SectionName } from './listItems';
import { ReviewRowItem, type RowActions, type RowState } from './ReviewRowItem';
import { ListCardSegment } from '../../components/ui/Card';
import { SectionHeader } from '../../components/ui/Section';
import { getCategoryReason, getRowCategoryId, type ReviewDecisions } from '../../domain/imports/decisions';
import type { ReviewRow, RowGroup } from '../../domain/imports/types';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

export function getRowState(row: ReviewRow, decisions: ReviewDecisions): RowState {
  return {
    row,
    outcome: decisions.outcomes[row.index]!,
    categoryId: getRowCategoryId(row, decisions),
    categoryReason: getCategoryReason(row, decisions),
  };
}

interface HeadingProps {
  name: SectionName;
  addedCountByGroup: Record<RowGroup, number>;
  onTickGroup(group: RowGroup, isTicked: boolean): void;
}

function Heading({ name, addedCountByGroup, onTickGroup }: HeadingProps) {
  const { t } = useTranslation();
  const title = t(`importReview.groups.${name}`);
  if (name === 'unparseable') return <SectionHeader title={title} detail={t('importReview.notSaved')} />;
  const hasTicks = addedCountByGroup[name] > 0;
  const label = t(hasTicks ? 'importReview.deselectAll' : 'importReview.selectAll');
  return <SectionHeader title={title} action={{ label, onPress: () => onTickGroup(name, !hasTicks) }} />;
}

interface ReviewListProps extends RowActions, Omit<HeadingProps, 'name'> {
  listRef: Ref<FlashListRef<ListItem>>;
  items: readonly ListItem[];
  decisions: ReviewDecisions;
  header?: ReactElement;
  footer: ReactElement;
  onScroll(): void;
}

export function ReviewList({
  listRef,
  items,
  decisions,
  addedCountByGroup,
  header,
  footer,
  onScroll,
  onTickGroup,
  ...rowActions
}: ReviewListProps) {
  const renderItem: ListRenderItem<ListItem> = ({ item, index }) => {
    if (typeof item === 'string') {
      return (
        <View className="pt-2">
          <Heading name={item} addedCountByGroup={addedCountByGroup} onTickGroup={onTickGroup} />
        </View>
      );
    }
    return (
      <ListCardSegment
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
      >
        {'parsed' in item ? (
          <ReviewRowItem {...getRowState(item, decisions)} {...rowActions} />
        ) : (
          <FileLine line={item} />
        )}
      </ListCardSegment>
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      extraData={decisions}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onScroll={onScroll}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
