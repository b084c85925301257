import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Checkbox } from '../../../components/ui/Checkbox';
import type { Option } from '../../../components/ui/OptionSheet';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';

export interface MultiSelectProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

/** The footer of a filter's sheet. Choices apply at once, so Done only closes it. */
export function FilterSheetFooter({ onClear, onClose }: { onClear(): void; onClose(): void }) {
  const { t } = useTranslation();
  function clearAndClose() {
    onClear();
    onClose();
  }
  return (
    <View className="flex-row gap-2.5">
      <Button label={t('common.clear')} variant="secondary" onPress={clearAndClose} />
      <Button label={t('common.done')} className="flex-1" onPress={onClose} />
    </View>
  );
}

export function MultiSelectSheet<Value extends string>({
  title,
  options,
  values,
  onChange,
  onClose,
}: MultiSelectProps<Value> & { onClose(): void }) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<FilterSheetFooter onClear={() => onChange([])} onClose={onClose} />}
    >
      <View>
        {options.map(({ value, label, leading, isIndented }) => {
          const isChecked = values.includes(value);
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() =>
                onChange(isChecked ? values.filter((other) => other !== value) : [...values, value])
              }
              className={`min-h-14 flex-row items-center gap-3 py-1.5 ${isIndented ? 'pl-7' : ''}`}
            >
              {leading}
              <Text variant="row" weight="medium" numberOfLines={2} className="flex-1">
                {label}
              </Text>
              <Checkbox isChecked={isChecked} />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
