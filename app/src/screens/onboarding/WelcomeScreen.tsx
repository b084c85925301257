import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { WelcomeIllustration } from './WelcomeIllustration';
import { Logo } from '../../components/Logo';
import { LANGUAGE_NAMES, LanguageSheet } from '../../components/pickers/LanguageSheet';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { HeaderPanel } from '../../components/ui/Header';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { settingsChanged } from '../../store/settings/settingsSlice';

const BENEFITS = [
  { key: 'receipts', icon: 'scan' },
  { key: 'statements', icon: 'document-text' },
  { key: 'privacy', icon: 'lock-closed' },
] as const;

const MIN_HEIGHT_FOR_ILLUSTRATION = 760;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const hasIllustration = useWindowDimensions().height >= MIN_HEIGHT_FOR_ILLUSTRATION;
  const { isRestoring, restoreFromFile } = useRestoreBackup();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);

  return (
    <Screen
      header={
        <HeaderPanel>
          <View className="flex-row items-center justify-between gap-3">
            <Logo />
            <View className="shrink">
              <Chip
                isOnHeader
                icon="language"
                label={LANGUAGE_NAMES[language]}
                onPress={() => setIsPickingLanguage(true)}
              />
            </View>
          </View>
          {hasIllustration && <WelcomeIllustration />}
          <Text
            role="heading"
            variant={hasIllustration ? 'figure' : 'title'}
            color="headerText"
            className="pb-1"
          >
            {t('onboarding.headline')}
          </Text>
        </HeaderPanel>
      }
      footer={<Button label={t('onboarding.getStarted')} onPress={() => navigation.navigate('Setup')} />}
    >
      <ListCard>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone="primary" />}
            title={t(`onboarding.${key}.title`)}
            subtitle={t(`onboarding.${key}.message`)}
          />
        ))}
      </ListCard>
      <Button
        label={t('onboarding.restoreBackup')}
        variant="link"
        isCompact
        isBusy={isRestoring}
        onPress={restoreFromFile}
      />
      {isPickingLanguage && (
        <LanguageSheet
          value={language}
          onSelect={(selectedLanguage) => dispatch(settingsChanged({ language: selectedLanguage }))}
          onClose={() => setIsPickingLanguage(false)}
        />
      )}
    </Screen>
  );
}
