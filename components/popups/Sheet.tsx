import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";

import { closeSheet, showSheet } from "~/components/popups/SheetHost";
import type { SheetProps } from "~/components/popups/SheetPanel";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useBackHandler } from "~/hooks/useBackHandler";
import { registerOpenSheet } from "~/hooks/useSheetStore";

/** The app's dialog: a bottom sheet within reach of the thumb, open for as long as it is mounted. */
export function Sheet(sheetProps: SheetProps): null {
  const id = useId();
  const theme = useAppTheme();
  // A share or link can open another screen above the sheet's own, which the host would cover.
  const isFocused = useIsFocused();
  useBackHandler(sheetProps.onClose, isFocused);
  useEffect(() => (isFocused ? registerOpenSheet() : undefined), [isFocused]);

  // A layout effect runs before an `autoFocus` field of this sheet or of the next one mounts.
  useLayoutEffect(() => {
    if (!isFocused) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isFocused]);

  useLayoutEffect(() =>
    showSheet({ ...sheetProps, id, theme, isHidden: !isFocused, isClosing: false }),
  );
  useLayoutEffect(() => () => closeSheet(id), [id]);

  return null;
}
