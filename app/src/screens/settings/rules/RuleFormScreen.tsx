import { useDeferredValue } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRuleForm } from './useRuleForm';
import { useRuleMatchCount } from './useRuleMatchCount';
import { CategoryField } from '../../../components/pickers/PickerFields';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { FormTextField } from '../../../components/ui/TextField';
import { RULE_FIELDS } from '../../../domain/categorization/rule';
import type { ScreenProps } from '../../../navigation/types';
import { MAX_PATTERN_LENGTH } from '../../../schemas/ruleForm';
import { FormScreen } from '../FormScreen';

export function RuleFormScreen({ route }: ScreenProps<'RuleForm'>) {
  const { t } = useTranslation();
  const { control, saveRule, deleteRule } = useRuleForm(route.params?.ruleId);
  const [pattern, matchField] = useWatch({ control, name: ['pattern', 'matchField'] });
  const matchCount = useRuleMatchCount(useDeferredValue(pattern), matchField);
  const fieldOptions = RULE_FIELDS.map((field) => ({
    value: field,
    label: t(`settings.rules.fields.${field}`),
  }));

  return (
    <FormScreen
      title={t(route.params ? 'settings.rules.editTitle' : 'settings.rules.add')}
      onSave={saveRule}
      onDelete={route.params && deleteRule}
    >
      <Section title={t('settings.rules.condition')}>
        <Card className="gap-3">
          <Controller
            control={control}
            name="matchField"
            render={({ field }) => (
              <SegmentedControl options={fieldOptions} value={field.value} onChange={field.onChange} />
            )}
          />
          <FormTextField
            control={control}
            name="pattern"
            label={t('settings.rules.pattern')}
            placeholder={t('settings.rules.patternExample')}
            maxLength={MAX_PATTERN_LENGTH}
            autoCorrect={false}
          />
          {pattern.trim() !== '' && (
            <Banner
              icon="search"
              tone={matchCount > 0 ? 'primary' : 'neutral'}
              message={t('settings.rules.matches', { count: matchCount })}
            />
          )}
        </Card>
      </Section>
      <Section title={t('settings.rules.result')}>
        <Card>
          <Controller
            control={control}
            name="categoryId"
            render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
