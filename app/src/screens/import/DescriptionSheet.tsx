import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { ListRow } from '../../components/ui/ListRow';
import type { Option } from '../../components/ui/OptionSheet';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';

interface DescriptionSheetProps {
  options: readonly Option<number>[];
  /** In the order in which the columns are joined. */
  selectedIndexes: readonly number[];
  onToggle(columnIndex: number): void;
  onClose(): void;
}

export function DescriptionSheet({ options, selectedIndexes, onToggle, onClose }: DescriptionSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('import.fields.description')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text color="textSecondary">{t('import.descriptionHint')}</Text>
      <View>
        {options.map(({ value, label, subtitle }) => {
          const position = selectedIndexes.indexOf(value) + 1;
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-checked={position > 0}
              onPress={() => onToggle(value)}
            >
              <ListRow
                title={label}
                subtitle={subtitle}
                isSingleLine
                leading={<Checkbox isChecked={position > 0} />}
                trailing={
                  position > 0 && (
                    <Text variant="row" color="primaryText" isNumeric>
                      {position}
                    </Text>
                  )
                }
              />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
