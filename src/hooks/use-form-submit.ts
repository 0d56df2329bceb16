import {
  get,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { toFailure } from '../services/firebase/failures';
import { useAsyncAction } from './use-async-action';

export interface FormSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** The `ErrorReason` of a failure that belongs to no field. */
  formError: string | undefined;
}

/** Validates `form`, runs `onValid`, and shows a rejection at the field that it names. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
): FormSubmit {
  function isFieldPath(path: string | undefined): path is FieldPath<Input> {
    return path !== undefined && get(form.getValues(), path) !== undefined;
  }

  function showFailure(error: unknown): void {
    const { reason, field } = toFailure(error);
    form.setError(
      isFieldPath(field) ? field : 'root',
      { message: reason },
      { shouldFocus: true },
    );
  }

  const { run, isPending } = useAsyncAction(
    form.handleSubmit(onValid),
    showFailure,
  );
  return {
    submit: () => run(),
    isSubmitting: isPending,
    formError: form.formState.errors.root?.message,
  };
}
