import { useTranslation } from 'react-i18next';

import { RuleRow } from './RuleRow';
import { Button } from '../../../components/ui/Button';
import { Card, ListCard } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { StackHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectRules } from '../../../store/rules/rulesSlice';

export function RulesScreen({ navigation }: ScreenProps<'Rules'>) {
  const { t } = useTranslation();
  const rules = useAppSelector(selectRules);
  return (
    <Screen
      header={<StackHeader title={t('settings.rules.title')} />}
      footer={
        <Button label={t('settings.rules.add')} icon="add" onPress={() => navigation.navigate('RuleForm')} />
      }
    >
      {rules.length === 0 ? (
        <Card>
          <EmptyState
            icon="color-wand-outline"
            title={t('settings.rules.emptyTitle')}
            message={t('settings.rules.emptyMessage')}
          />
        </Card>
      ) : (
        <>
          <Text color="textSecondary" className="px-1">
            {t('settings.rules.orderHint')}
          </Text>
          <ListCard>
            {rules.map((rule, index) => (
              <RuleRow key={rule.id} rule={rule} index={index} ruleCount={rules.length} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
