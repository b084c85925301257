import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuleMatchCount } from './useRuleMatchCount';
import { CategoryChip } from '../../../components/CategoryChip';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Rule } from '../../../domain/categorization/rule';
import { useCategories } from '../../../hooks/useCategories';
import { useAppDispatch } from '../../../hooks/useStore';
import { ruleMoved } from '../../../store/rules/rulesSlice';

export function RuleRow({ rule, index, ruleCount }: { rule: Rule; index: number; ruleCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const category = useCategories().getCategory(rule.categoryId);
  const matchCount = useRuleMatchCount(rule.pattern, rule.matchField);
  const moveRule = (offset: number) => dispatch(ruleMoved({ fromIndex: index, toIndex: index + offset }));
  return (
    <View className="flex-row items-center">
      <Touchable
        onPress={() => navigation.navigate('RuleForm', { ruleId: rule.id })}
        className="flex-1 items-start gap-1 py-3"
      >
        <Text variant="row" numberOfLines={2}>
          {rule.pattern}
        </Text>
        <CategoryChip category={category} />
        <Text variant="caption" color="textSecondary">
          {`${t(`settings.rules.fields.${rule.matchField}`)} · ${t('common.transactionCount', { count: matchCount })}`}
        </Text>
      </Touchable>
      {ruleCount > 1 && (
        <View className="-mr-2 flex-row">
          <IconButton
            icon="arrow-up"
            variant="plain"
            label={t('settings.rules.moveUp')}
            isDisabled={index === 0}
            onPress={() => moveRule(-1)}
          />
          <IconButton
            icon="arrow-down"
            variant="plain"
            label={t('settings.rules.moveDown')}
            isDisabled={index === ruleCount - 1}
            onPress={() => moveRule(1)}
          />
        </View>
      )}
    </View>
  );
}
