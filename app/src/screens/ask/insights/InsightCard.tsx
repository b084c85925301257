import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useInsightContent } from './useInsightContent';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Insight } from '../../../domain/insights/insight';

/** A dark card that opens the transactions behind `insight`. */
export function InsightCard({ insight }: { insight: Insight }) {
  const navigation = useNavigation();
  const { icon, subject, headline, detail, isGoodNews } = useInsightContent(insight);
  const color = isGoodNews ? 'primary' : 'headerWarning';
  return (
    <Touchable
      onPress={() => navigation.navigate('TransactionList', { title: subject, filter: insight.filter })}
      className="flex-row items-center gap-3 rounded-card bg-headerControl p-4"
    >
      <View className="h-11 w-11 items-center justify-center self-start rounded-full bg-headerTrack">
        <Icon name={icon} size={22} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="headerText" numberOfLines={2}>
          {subject}
        </Text>
        <Text variant="section" color={color}>
          {headline}
        </Text>
        <Text variant="caption" color="headerTextSecondary">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="headerTextSecondary" />
    </Touchable>
  );
}
