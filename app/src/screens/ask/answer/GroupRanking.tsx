import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnswerText } from './useAnswerText';
import { CategoryTile } from '../../../components/CategoryTile';
import { ListCard } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Answer } from '../../../domain/questions/answerQuery';
import { useCategories } from '../../../hooks/useCategories';
import { useColors } from '../../../hooks/useColors';

const VISIBLE_GROUP_COUNT = 20;

export function GroupRanking({ answer }: { answer: Answer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCategory } = useCategories();
  const { getCategoryColor } = useColors();
  const { formatFigure, getGroupName } = useAnswerText(answer);
  const groups = answer.groups.slice(0, VISIBLE_GROUP_COUNT);
  const largestFigure = Math.max(1, ...groups.map(({ figure }) => figure));
  return (
    <Section title={t(`ask.understood.by.${answer.query.groupBy!}`)}>
      <ListCard>
        {groups.map((group) => {
          const name = getGroupName(group);
          const category = getCategory(group.categoryId);
          const filter = { ...answer.filter, ...group.filter };
          return (
            <Touchable
              key={group.key}
              onPress={() => navigation.navigate('TransactionList', { title: name, filter })}
              className="flex-row items-center gap-3 py-3"
            >
              <CategoryTile category={category} />
              <View className="flex-1 gap-2">
                <View className="flex-row justify-between gap-3">
                  <Text variant="row" numberOfLines={1} className="flex-1">
                    {name}
                  </Text>
                  <Text variant="row" isNumeric>
                    {formatFigure(group.figure)}
                  </Text>
                </View>
                <View aria-hidden>
                  <ProgressBar
                    ratio={group.figure / largestFigure}
                    label={name}
                    colorValue={getCategoryColor(category.color)}
                  />
                </View>
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </Section>
  );
}
