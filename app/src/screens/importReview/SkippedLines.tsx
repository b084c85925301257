import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileLine } from './FileLine';
import { ListCard } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import type { SkippedRow } from '../../domain/statements/types';

const MAX_UNVIRTUALIZED_LINE_COUNT = 20;

/** Accounts for the lines that are not transactions, so that no line disappears unseen. */
export function SkippedLines({ lines }: { lines: readonly SkippedRow[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (lines.length === 0) return null;

  const isLong = lines.length > MAX_UNVIRTUALIZED_LINE_COUNT;
  const title = t('importReview.skipped.title', { count: lines.length });
  return (
    <View className="pt-4">
      <ListCard>
        <ListRow
          title={title}
          subtitle={t('importReview.skipped.hint')}
          leading={<IconTile icon="document-text-outline" />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet isTall={isLong} title={title} onClose={() => setIsOpen(false)}>
          {isLong ? (
            <FlashList data={lines} renderItem={({ item }) => <FileLine line={item} />} />
          ) : (
            <View>
              {lines.map((line) => (
                <FileLine key={line.lineNumber} line={line} />
              ))}
            </View>
          )}
        </Sheet>
      )}
    </View>
  );
}
