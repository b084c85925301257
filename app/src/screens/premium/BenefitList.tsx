import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';

const BENEFITS = [
  { key: 'scans', icon: 'scan' },
  { key: 'ask', icon: 'sparkles' },
  { key: 'insights', icon: 'bulb' },
  { key: 'applePay', icon: 'wallet' },
] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible className="flex-row items-center gap-3">
          <IconTile icon={icon} tone="primary" />
          <View className="flex-1">
            <Text variant="row">{t(`premium.benefits.${key}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`premium.benefits.${key}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
