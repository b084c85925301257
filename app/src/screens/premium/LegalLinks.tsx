import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '../../components/ui/Button';

const STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        isCompact
        variant="link"
        label={t('premium.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Button
        isCompact
        variant="link"
        label={t('premium.terms')}
        onPress={() => Linking.openURL(STANDARD_EULA_URL)}
      />
    </View>
  );
}
