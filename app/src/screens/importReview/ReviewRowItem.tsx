import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails, useReviewFormat } from './useReviewFormat';
import { useRowReasons } from './useRowReasons';
import { CategoryChip } from '../../components/CategoryChip';
import { Checkbox } from '../../components/ui/Checkbox';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getRowGroup } from '../../domain/imports/buildReview';
import { type CategoryReason, getUntickedOutcome, type RowOutcome } from '../../domain/imports/decisions';
import type { ReviewRow } from '../../domain/imports/types';
import { useCategories } from '../../hooks/useCategories';

/** The other reasons are the ordinary ones, which only the row's details state. */
const NOTABLE_CATEGORY_REASONS: CategoryReason[] = ['rule', 'correction', 'choice', 'refund', 'online'];

export interface RowActions {
  onChangeOutcome(row: ReviewRow, outcome: RowOutcome): void;
  onPickCategory(row: ReviewRow): void;
  onShowDetails(row: ReviewRow): void;
}

export interface RowState {
  row: ReviewRow;
  outcome: RowOutcome;
  categoryId: string;
  categoryReason: CategoryReason;
}

function LinkSuggestion({
  message,
  isLinked,
  onPress,
}: {
  message: string;
  isLinked: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const color = isLinked ? 'primaryText' : 'warningText';
  return (
    <Touchable
      onPress={onPress}
      className={`mt-1 min-h-11 flex-row flex-wrap items-center gap-x-3 rounded-field px-3 py-1.5 ${isLinked ? 'bg-primarySurface' : 'bg-warningSurface'}`}
      style={{ alignContent: 'center' }}
    >
      <Text variant="caption" color={color} numberOfLines={3} className="shrink grow basis-32">
        {message}
      </Text>
      <Text variant="label" weight="bold" color={color} className="underline">
        {t(isLinked ? 'importReview.unlink' : 'importReview.link')}
      </Text>
    </Touchable>
  );
}

export const ReviewRowItem = memo(function ReviewRowItem({
  row,
  outcome,
  categoryId,
  categoryReason,
  onChangeOutcome,
  onPickCategory,
  onShowDetails,
}: RowState & RowActions) {
  const { t } = useTranslation();
  const { formatDay, formatSignedMoney } = useReviewFormat();
  const { describeOutcome, describeCategory } = useRowReasons();
  const category = useCategories().getCategory(categoryId);

  const { merchant, parsed } = row;
  const isTicked = outcome === 'add';
  const amountText = formatSignedMoney(parsed);
  const dateText = joinDetails([formatDay(parsed.date), parsed.isPending && t('importReview.pending')]);
  const reason = describeOutcome(row, outcome);
  const hasSuggestion = row.match?.kind === 'suggestion' && outcome !== 'exclude';
  const hasCategory = isTicked || (outcome === 'skip' && getRowGroup(row) === 'new');
  const isDateInReason =
    row.match?.transaction.date === parsed.date && !parsed.isPending && outcome !== 'exclude';
  const caption = joinDetails([!hasCategory && !isDateInReason && dateText, !hasSuggestion && reason]);
  const tickedAmountColor = parsed.amount > 0 ? 'primaryText' : 'text';

  return (
    <View className="flex-row">
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={`${merchant}, ${amountText}, ${dateText}`}
        onPress={() => onChangeOutcome(row, isTicked ? getUntickedOutcome(row) : 'add')}
        className="-ml-4 justify-center pl-4 pr-3"
      >
        <Checkbox isChecked={isTicked} />
      </Touchable>
      <View className="flex-1 gap-1 pb-3">
        <Touchable
          aria-label={t('importReview.showDetails', { merchant })}
          onPress={() => onShowDetails(row)}
          hitSlop={{ bottom: 11 }}
          className="gap-0.5 pt-3"
        >
          <View className="flex-row gap-3">
            <Text variant="row" numberOfLines={1} className="flex-1">
              {merchant}
            </Text>
            <Text variant="row" color={isTicked ? tickedAmountColor : 'textSecondary'} isNumeric>
              {amountText}
            </Text>
          </View>
          {caption ? (
            <Text variant="caption" color="textSecondary" numberOfLines={4}>
              {caption}
            </Text>
          ) : null}
        </Touchable>
        {hasCategory && (
          <View pointerEvents="box-none" className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <CategoryChip category={category} onPress={() => onPickCategory(row)} />
            <Text variant="caption" color="textSecondary" className="grow">
              {dateText}
            </Text>
            {NOTABLE_CATEGORY_REASONS.includes(categoryReason) && (
              <Text variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
                {describeCategory(row, categoryReason)}
              </Text>
            )}
          </View>
        )}
        {hasSuggestion && reason && (
          <LinkSuggestion
            message={reason}
            isLinked={outcome === 'merge'}
            onPress={() => onChangeOutcome(row, outcome === 'merge' ? 'add' : 'merge')}
          />
        )}
      </View>
    </View>
  );
});
