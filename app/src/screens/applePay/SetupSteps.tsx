import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionIllustration,
  ParametersIllustration,
  RunModeIllustration,
  TriggerIllustration,
} from './StepIllustrations';
import { ListCard } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';

const STEPS = [
  { key: 'trigger', Illustration: TriggerIllustration },
  { key: 'runMode', Illustration: RunModeIllustration },
  { key: 'action', Illustration: ActionIllustration },
  { key: 'parameters', Illustration: ParametersIllustration },
] as const;

export function SetupSteps() {
  const { t } = useTranslation();
  return (
    <Section title={t('applePay.setupTitle')}>
      <ListCard>
        {STEPS.map(({ key, Illustration }, index) => (
          <View key={key} className="gap-3 py-4">
            <View accessible className="flex-row gap-3">
              <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
                <Text variant="label" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
                  {index + 1}
                </Text>
              </View>
              <View className="flex-1 gap-0.5 pt-0.5">
                <Text variant="row">{t(`applePay.steps.${key}.title`)}</Text>
                <Text variant="label" weight="regular" color="textSecondary">
                  {t(`applePay.steps.${key}.message`)}
                </Text>
              </View>
            </View>
            <Illustration />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
