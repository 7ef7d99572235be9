import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { getErrorCode } from "~/api/errors";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { getErrorMessage } from "~/utils/errorMessages";

interface FieldError<Values extends FieldValues> {
  name: Path<Values>;
  /** Replaces the error code's own text. */
  message?: string;
}

export interface FormSubmission {
  submit: () => void;
  isPending: boolean;
  /** An error that belongs to no field, such as a timeout. */
  errorMessage: string | null;
}

/** Validates `form`, runs `action`, and shows each code of `fieldErrorsByCode` beside its field. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<unknown>,
  fieldErrorsByCode: Partial<Record<string, FieldError<Values>>> = {},
): FormSubmission {
  const { run, isPending, errorMessage } = useAsyncAction(
    form.handleSubmit(async (values) => {
      try {
        await action(values);
      } catch (error) {
        const fieldError = fieldErrorsByCode[getErrorCode(error)];
        if (!fieldError) throw error;
        form.setError(fieldError.name, { message: fieldError.message ?? getErrorMessage(error) });
      }
    }),
  );
  return { submit: () => void run(), isPending, errorMessage };
}
