import { View } from 'react-native';

import { Icon } from './Icon';

/** The mark of a checkbox. The pressable row or area around it has the role and the state. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-transparent'}`}
    >
      {isChecked && <Icon name="checkmark" size={17} color="onPrimary" />}
    </View>
  );
}
