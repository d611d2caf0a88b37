import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { getErrorMessage } from '../../services/error-message';
import { Banner } from './Banner';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Sheet } from './Sheet';
import type { TextFieldProps } from './TextField';

interface TextPromptSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  submitLabel: string;
  field: Omit<TextFieldProps, 'value' | 'ref'>;
  initialText?: string;
  schema: z.ZodType<Value, string>;
  /** The sheet stays open, so that it can show `isPending` and `error`. */
  onSubmit: (value: Value) => void;
  isPending?: boolean;
  error?: Error | null;
}

/** Asks for one value. Typed text stays when the sheet closes, until `initialText` changes. */
export function TextPromptSheet<Value>({
  submitLabel,
  field,
  initialText = '',
  schema,
  onSubmit,
  isPending,
  error,
  ...sheetProps
}: TextPromptSheetProps<Value>) {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: initialText },
  });
  const submitForm = () => void handleSubmit(({ text }) => onSubmit(text))();

  return (
    // `autoFocus` would open the keyboard before the native sheet is presented, which breaks its layout.
    <Sheet {...sheetProps} onOpened={() => setFocus('text')}>
      <FormTextField
        control={control}
        name="text"
        onSubmitEditing={field.multiline ? undefined : submitForm}
        {...field}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button label={submitLabel} isPending={isPending} onPress={submitForm} />
    </Sheet>
  );
}
