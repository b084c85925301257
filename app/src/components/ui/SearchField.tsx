import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  isOnHeader?: boolean;
}

export function SearchField({ isOnHeader, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2.5 rounded-full pl-4 pr-1 ${isOnHeader ? 'bg-headerControl' : 'bg-surfaceMuted'}`}
    >
      <Icon name="search" color={isOnHeader ? 'headerTextSecondary' : 'textSecondary'} />
      <TextInput
        aria-label={inputProps.placeholder}
        variant="body"
        color={isOnHeader ? 'headerText' : 'text'}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-12 flex-1"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant={isOnHeader ? 'onHeader' : 'plain'}
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
