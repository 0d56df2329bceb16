import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useErrorText } from '../../../../src/hooks/use-error-text';

/** The props that connect a Mantine input to the field `name`, with its error as text. */
export function useInputProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>(control: Control<Values, unknown, Output>, name: Name) {
  const getErrorText = useErrorText();
  const { field, fieldState } = useController({ control, name });
  return {
    ...field,
    error: fieldState.error && getErrorText(fieldState.error.message ?? ''),
  };
}
