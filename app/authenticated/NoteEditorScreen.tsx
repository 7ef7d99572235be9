import { setStringAsync } from "expo-clipboard";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "~/components/common/Button";
import { IconButton } from "~/components/common/IconButton";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { TextField } from "~/components/common/TextField";
import { DiscardSheet } from "~/components/popups/DiscardSheet";
import { ConflictingNote } from "~/components/propDetail/ConflictingNote";
import { MAX_NOTE_LENGTH } from "~/constants/limits";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { deleteNoteDraft, saveNoteDraft, useNoteDraft } from "~/hooks/useNoteDraftStore";
import { useProp } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { ScreenProps } from "~/types/navigation";
import { getPropTitle } from "~/utils/propTitle";
import { validateText } from "~/utils/textValidation";

export function NoteEditorScreen({ navigation, route }: ScreenProps<"NoteEditor">): ReactElement {
  const { t } = useTranslation();
  const { propId } = route.params;
  const productionId = useProductionId();
  const prop = useProp(propId);
  const draft = useNoteDraft(propId);
  const [text, setText] = useState(draft?.text ?? prop?.note ?? "");
  const [baseNote, setBaseNote] = useState(draft?.baseNote ?? prop?.note ?? "");
  const [isDiscarding, setIsDiscarding] = useState(false);

  const lengthMessage = validateText(text, { maxLength: MAX_NOTE_LENGTH });
  const hasConflict = prop !== undefined && prop.note !== baseNote && prop.note !== text.trim();
  const conflictingNote = hasConflict ? prop.note : null;

  useEffect(() => {
    if (conflictingNote !== null) showToast({ message: t("propDetail.note.changedByMember") });
  }, [conflictingNote, t]);

  function changeText(newText: string, newBaseNote = baseNote): void {
    setText(newText);
    setBaseNote(newBaseNote);
    if (newText === newBaseNote) deleteNoteDraft(propId);
    else saveNoteDraft({ productionId, propId, text: newText, baseNote: newBaseNote });
  }

  function closeWithoutDraft(): void {
    deleteNoteDraft(propId);
    navigation.goBack();
  }

  const saving = useAsyncAction(async () => {
    // Untouched text must not overwrite a note that another member wrote meanwhile.
    if (draft) await getSyncEngine().editProp(productionId, propId, { note: text.trim() });
    closeWithoutDraft();
  });

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast({ message: t("propDetail.note.copied") });
  }

  const footer = prop ? (
    <Button
      label={t("propDetail.note.save")}
      isDisabled={lengthMessage !== undefined}
      isLoading={saving.isPending}
      onPress={saving.run}
    />
  ) : (
    <Button icon="content-copy" label={t("propDetail.note.copy")} onPress={copyText} />
  );

  return (
    <Screen
      leading="close"
      title={t("propDetail.note.title")}
      subtitle={prop && getPropTitle(prop)}
      actions={
        draft && (
          <IconButton
            background="accent"
            icon="delete-outline"
            label={t("propDetail.note.discardDraft")}
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
    >
      <ScrollBody footer={footer}>
        {conflictingNote !== null && (
          <ConflictingNote
            note={conflictingNote}
            onKeepBoth={() => changeText(`${conflictingNote}\n\n${text}`.trim(), conflictingNote)}
          />
        )}
        <TextField
          autoFocus
          multiline
          scrollEnabled={false}
          label={t("propDetail.note.label")}
          placeholder={t("propDetail.note.placeholder")}
          helpText={t("propDetail.note.help")}
          value={text}
          onChangeText={(newText) => changeText(newText)}
          errorMessage={
            prop ? (lengthMessage ?? saving.errorMessage) : t("propDetail.note.propDeleted")
          }
          style={styles.input}
        />
      </ScrollBody>
      {isDiscarding && (
        <DiscardSheet onDiscard={closeWithoutDraft} onClose={() => setIsDiscarding(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 180, textAlignVertical: "top" },
});
