import { MAX_QUESTION_LENGTH } from '@tallyroll/common/api/ask';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { TextInput } from '../../components/ui/TextInput';

interface QuestionFieldProps {
  text: string;
  isDisabled: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

export function QuestionField({ text, isDisabled, onChangeText, onSubmit }: QuestionFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 rounded-full bg-headerControl pl-5 pr-1">
      <TextInput
        aria-label={t('ask.placeholder')}
        placeholder={t('ask.placeholder')}
        variant="body"
        color="headerText"
        value={text}
        maxLength={MAX_QUESTION_LENGTH}
        readOnly={isDisabled}
        selectTextOnFocus
        enterKeyHint="send"
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
        className="min-h-12 flex-1"
      />
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={t('ask.send')}
        isDisabled={isDisabled || text.trim() === ''}
        onPress={onSubmit}
      />
    </View>
  );
}
