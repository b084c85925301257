import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { KeyboardTypeOptions } from 'react-native';
import { z } from 'zod';

import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/ui/TextField';
import { MAX_NAME_LENGTH } from '../../../schemas/receiptForms';

interface ValueSheetProps<Value> {
  label: string;
  initialText: string;
  schema: z.ZodType<Value, string>;
  keyboardType?: KeyboardTypeOptions;
  onSubmit(value: Value): void;
  onClose(): void;
}

/** Edits one value that the summary shows as plain text. */
export function ValueSheet<Value>({
  label,
  initialText,
  schema,
  keyboardType,
  onSubmit,
  onClose,
}: ValueSheetProps<Value>) {
  const formSchema: z.ZodType<{ value: Value }, { value: string }> = z.object({ value: schema });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { value: initialText },
  });
  const submitForm = handleSubmit(({ value }) => {
    onClose();
    onSubmit(value);
  });
  return (
    <FormSheet title={label} isDirty={formState.isDirty} onSubmit={submitForm} onClose={onClose}>
      <FormTextField
        control={control}
        name="value"
        label={label}
        keyboardType={keyboardType}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
