import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from './useReviewFormat';
import { Text } from '../../components/ui/Text';
import type { SkippedRow, UnparseableRow } from '../../domain/statements/types';

/** A cell can be as long as the file. */
const MAX_QUOTED_LENGTH = 300;

/** A line of the file that is not saved: its number, the reason and its text. */
export function FileLine({ line }: { line: UnparseableRow | SkippedRow }) {
  const { t } = useTranslation();
  const isUnparseable = 'offendingCell' in line;
  const reason = isUnparseable
    ? t(`importReview.problems.${line.reason}`, { cell: line.offendingCell.slice(0, MAX_QUOTED_LENGTH) })
    : t(`importReview.skipped.reasons.${line.reason}`);
  return (
    <View accessible className="gap-0.5 py-3">
      <Text
        variant="label"
        weight="semibold"
        color={isUnparseable ? 'warningText' : 'text'}
        numberOfLines={3}
      >
        {joinDetails([t('importReview.line', { lineNumber: line.lineNumber }), reason])}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {joinDetails(line.cells.map((cell) => cell.trim())).slice(0, MAX_QUOTED_LENGTH)}
      </Text>
    </View>
  );
}
