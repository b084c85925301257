import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard } from '../../../components/ui/Card';
import { StackHeader } from '../../../components/ui/Header';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectSettings, settingsChanged } from '../../../store/settings/settingsSlice';

const TOPIC_ICONS = {
  records: 'phone-portrait',
  deviceBackup: 'cloud',
  photos: 'camera',
  descriptions: 'pricetag',
  questions: 'sparkles',
  rates: 'swap-horizontal',
  installId: 'finger-print',
} satisfies Record<string, IconName>;

function TopicRow({ topic, isLocal }: { topic: keyof typeof TOPIC_ICONS; isLocal?: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3 py-3.5">
      <IconTile icon={TOPIC_ICONS[topic]} tone={isLocal ? 'primary' : 'neutral'} />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{t(`settings.privacy.${topic}.title`)}</Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {t(`settings.privacy.${topic}.message`)}
        </Text>
      </View>
    </View>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOnlineCategorizationAllowed } = useAppSelector(selectSettings);
  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      <Section title={t('settings.privacy.staysTitle')}>
        <ListCard>
          <TopicRow topic="records" isLocal />
          <TopicRow topic="deviceBackup" isLocal />
        </ListCard>
      </Section>
      <Section title={t('settings.privacy.hint')}>
        <ListCard>
          <TopicRow topic="photos" />
          <TopicRow topic="questions" />
          <TopicRow topic="rates" />
          <TopicRow topic="installId" />
          <TopicRow topic="descriptions" />
          <SwitchRow
            title={t('settings.privacy.allowLookup')}
            isOn={isOnlineCategorizationAllowed === true}
            onChange={(isAllowed) => dispatch(settingsChanged({ isOnlineCategorizationAllowed: isAllowed }))}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
