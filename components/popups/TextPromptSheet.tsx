import { useState, type ReactElement } from "react";

import { Button } from "~/components/common/Button";
import { TextField, type TextFieldProps } from "~/components/common/TextField";
import { Sheet } from "~/components/popups/Sheet";
import { useAsyncAction } from "~/hooks/useAsyncAction";

interface TextPromptSheetProps {
  title: string;
  field: TextFieldProps;
  initialText?: string;
  submitLabel: string;
  /** Returns the message to show for invalid text. */
  validate: (text: string) => string | undefined;
  /** Receives the trimmed text. The sheet then closes, or keeps the text and shows the error if this rejects. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** Asks for one line of text. */
export function TextPromptSheet(promptProps: TextPromptSheetProps): ReactElement {
  return (
    <Sheet ignoresBackdropPress title={promptProps.title} onClose={promptProps.onClose}>
      <TextPromptForm {...promptProps} />
    </Sheet>
  );
}

function TextPromptForm({
  field,
  initialText = "",
  submitLabel,
  validate,
  onSubmit,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [validationMessage, setValidationMessage] = useState<string>();
  const submission = useAsyncAction(async () => {
    const message = validate(text);
    setValidationMessage(message);
    if (message) return;
    await onSubmit(text.trim());
    onClose();
  });

  function changeText(newText: string): void {
    setText(newText);
    setValidationMessage(undefined);
    submission.clearError();
  }

  return (
    <>
      <TextField
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...field}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submission.run()}
        errorMessage={validationMessage ?? submission.errorMessage}
      />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submission.run} />
    </>
  );
}
