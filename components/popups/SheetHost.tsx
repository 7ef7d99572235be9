import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { create } from "zustand";

import { SheetPanel, type SheetEntry } from "~/components/popups/SheetPanel";

const useEntryStore = create<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

function updateEntries(update: (entries: SheetEntry[]) => SheetEntry[]): void {
  useEntryStore.setState(({ entries }) => ({ entries: update(entries) }));
}

/** Replaces the entry with the id of `newEntry`, or adds `newEntry` above the others. */
export function showSheet(newEntry: SheetEntry): void {
  updateEntries((entries) =>
    entries.some(({ id }) => id === newEntry.id)
      ? entries.map((entry) => (entry.id === newEntry.id ? newEntry : entry))
      : [...entries, newEntry],
  );
}

export function closeSheet(id: string): void {
  updateEntries((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
  );
}

function removeSheet(id: string): void {
  updateEntries((entries) => entries.filter((entry) => entry.id !== id));
}

function removeClosingSheets(): void {
  updateEntries((entries) => entries.filter((entry) => !entry.isClosing));
}

/** Draws every `Sheet` above the screens. Unlike a portal, it keeps a closed one to animate it out. */
export function SheetHost(): ReactElement[] {
  const entries = useEntryStore((state) => state.entries);
  useEffect(() => removeClosingSheets, []);

  // VoiceOver ignores the siblings of a modal view, so the wrapper keeps toasts within its reach.
  return entries.map((entry) => (
    <View key={entry.id} collapsable={false} style={[StyleSheet.absoluteFill, styles.wrapper]}>
      <ThemeProvider theme={entry.theme}>
        <SheetPanel {...entry} onExited={removeSheet} />
      </ThemeProvider>
    </View>
  ));
}

const styles = StyleSheet.create({
  wrapper: { pointerEvents: "box-none" },
});
