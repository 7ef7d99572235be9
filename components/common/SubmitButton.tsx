import type { ReactElement } from "react";

import { Button } from "~/components/common/Button";
import { ErrorText } from "~/components/common/ErrorText";
import type { FormSubmission } from "~/hooks/useFormSubmission";

interface SubmitButtonProps {
  label: string;
  submission: FormSubmission;
  isDestructive?: boolean;
}

/** A form's main button, below the error that belongs to no field. */
export function SubmitButton({
  label,
  submission,
  isDestructive = false,
}: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorText message={submission.errorMessage} />
      <Button
        variant={isDestructive ? "destructive" : "primary"}
        label={label}
        isLoading={submission.isPending}
        onPress={submission.submit}
      />
    </>
  );
}
