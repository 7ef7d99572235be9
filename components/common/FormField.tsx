import type { ReactElement } from "react";
import { useController, type FieldValues, type UseControllerProps } from "react-hook-form";

import { TextField, type TextFieldProps } from "~/components/common/TextField";

type FormFieldProps<Values extends FieldValues> = Omit<TextFieldProps, "defaultValue"> &
  Pick<UseControllerProps<Values>, "control" | "name" | "rules">;

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message ?? textFieldProps.errorMessage}
    />
  );
}
