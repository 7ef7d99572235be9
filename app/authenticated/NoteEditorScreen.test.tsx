import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { NoteEditorScreen } from "~/app/authenticated/NoteEditorScreen";
import { buildProp } from "~/tests/factories";
import { pressButton } from "~/tests/formSteps";
import { renderProductionScreen } from "~/tests/renderProductionScreen";

async function renderNoteEditor(note = "") {
  const prop = buildProp({ note });
  const { getView, hasGoneBack, receiveChanges } = await renderProductionScreen(NoteEditorScreen, {
    props: [prop],
    params: { propId: prop.id },
  });
  return {
    hasGoneBack,
    getNote: () => getView().propsById.get(prop.id)!.note,
    receiveNote: (newNote: string) => receiveChanges({ props: [{ ...prop, note: newNote }] }),
    receiveDeletion: () => receiveChanges({ deletedPropIds: [prop.id] }),
  };
}

const getField = () => screen.getByLabelText("Your note");

it("saves the note without surrounding spaces", async () => {
  const { getNote } = await renderNoteEditor();

  await fireEvent.changeText(getField(), " Needle is loose \n");
  await pressButton("Save note");

  await waitFor(() => expect(getNote()).toBe("Needle is loose"));
});

it("R7 shows a toast when another member changes the note", async () => {
  const { receiveNote } = await renderNoteEditor();
  await fireEvent.changeText(getField(), "Mine");

  await receiveNote("Theirs");

  expect(await screen.findByText("Note changed by another member")).toBeOnTheScreen();
});

it("R7 keeps the typed text when another member changes the note", async () => {
  const { receiveNote } = await renderNoteEditor();
  await fireEvent.changeText(getField(), "Mine");

  await receiveNote("Theirs");

  expect(getField()).toHaveDisplayValue("Mine");
});

it("joins both notes on Keep both", async () => {
  const { receiveNote } = await renderNoteEditor();
  await fireEvent.changeText(getField(), "Mine");
  await receiveNote("Theirs");

  await pressButton("Keep both");

  expect(getField().props.value).toBe("Theirs\n\nMine");
});

it("does not overwrite a newer note with untouched text", async () => {
  const { getNote, receiveNote, hasGoneBack } = await renderNoteEditor("Old");
  await receiveNote("Theirs");

  await pressButton("Save note");
  await waitFor(() => expect(hasGoneBack()).toBe(true));

  expect(getNote()).toBe("Theirs");
});

it("keeps the typed text when the prop is deleted", async () => {
  const { receiveDeletion } = await renderNoteEditor();
  await fireEvent.changeText(getField(), "Mine");

  await receiveDeletion();

  expect(getField()).toHaveDisplayValue("Mine");
});

it("refuses to save a note past the limit", async () => {
  await renderNoteEditor();

  await fireEvent.changeText(getField(), "a".repeat(2001));

  expect(screen.getByRole("button", { name: "Save note" })).toBeDisabled();
});
