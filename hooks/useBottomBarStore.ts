import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { create } from "zustand";

/** What covers the bottom edge of the focused screen, or null if the screen does not say. */
export const useBottomBarStore = create<{ bar: { height: number } | null }>(() => ({ bar: null }));

/** Places toasts directly above `height` while the screen is focused. */
export function useBottomBarRegistration(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const bar = { height };
      useBottomBarStore.setState({ bar });
      // The next screen may have registered its own bar by the time this one is blurred.
      return () =>
        useBottomBarStore.setState((state) => (state.bar === bar ? { bar: null } : state));
    }, [height]),
  );
}
