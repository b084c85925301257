import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListCard } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';

const EXAMPLES = [
  { key: 'merchants', icon: 'storefront' },
  { key: 'category', icon: 'cart' },
  { key: 'item', icon: 'cafe' },
  { key: 'max', icon: 'trophy' },
  { key: 'count', icon: 'restaurant' },
] as const;
/** The horizontal padding of the header, through which the chips scroll. */
const HEADER_PADDING = 20;

interface ExamplesProps {
  onSelect(question: string): void;
}

export function ExampleChips({ onSelect }: ExamplesProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -HEADER_PADDING, marginVertical: -4 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: HEADER_PADDING }}
    >
      {EXAMPLES.map(({ key }) => {
        const question = t(`ask.examples.${key}`);
        return <Chip key={key} label={question} isOnHeader onPress={() => onSelect(question)} />;
      })}
    </ScrollView>
  );
}

export function ExampleList({ onSelect }: ExamplesProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('ask.examplesTitle')}>
      <ListCard>
        {EXAMPLES.map(({ key, icon }) => {
          const question = t(`ask.examples.${key}`);
          return (
            <ListRow
              key={key}
              title={question}
              leading={<IconTile icon={icon} tone="primary" />}
              onPress={() => onSelect(question)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
