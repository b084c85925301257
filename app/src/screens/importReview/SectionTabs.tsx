import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { ListSection, SectionName } from './listItems';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useFormat } from '../../hooks/useFormat';

/** Below this width, in points at the standard text size, the four labels need the smallest type. */
const MIN_CAPTION_WIDTH = 385;

interface SectionTabsProps {
  sections: readonly ListSection[];
  activeName: SectionName | undefined;
  onSelect(section: ListSection): void;
}

/** The count of each group. A press scrolls the list to the group. */
export function SectionTabs({ sections, activeName, onSelect }: SectionTabsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const labelVariant = width / fontScale < MIN_CAPTION_WIDTH ? 'tab' : 'caption';
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -20 }}
      contentContainerStyle={{ flexGrow: 1, gap: 6, paddingHorizontal: 16 }}
    >
      {sections.map((section) => {
        const isActive = section.name === activeName;
        const isEmpty = section.rowCount === 0;
        const idleColor = isEmpty ? 'headerTextSecondary' : 'headerText';
        const color = isActive ? 'onPrimary' : idleColor;
        const hasProblems = section.name === 'unparseable' && !isEmpty && !isActive;
        return (
          <Touchable
            key={section.name}
            role="tab"
            aria-selected={isActive}
            onPress={() => !isEmpty && onSelect(section)}
            className={`min-w-11 grow items-center rounded-field px-1.5 py-1.5 ${isActive ? 'bg-primary' : 'bg-headerControl'}`}
          >
            <Text variant="section" weight="bold" color={hasProblems ? 'headerWarning' : color} isNumeric>
              {formatNumber(section.rowCount)}
            </Text>
            <Text variant={labelVariant} weight="medium" color={color}>
              {t(`importReview.groups.${section.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
