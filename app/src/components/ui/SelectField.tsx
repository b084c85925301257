import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that shows `value` and opens a picker. */
export function SelectField({
  value,
  onPress,
  className,
  ...frameProps
}: FieldProps & { value: string; onPress(): void }) {
  return (
    <Touchable
      aria-label={`${frameProps.warning ?? frameProps.label}: ${value}`}
      className={className}
      onPress={() => onPress()}
    >
      <FieldFrame {...frameProps}>
        <Text variant="row" numberOfLines={1}>
          {value}
        </Text>
      </FieldFrame>
    </Touchable>
  );
}
