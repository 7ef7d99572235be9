import { create } from "zustand";

/** The measured height of the focused screen's `BottomBar`, so that toasts stay above it. */
export const useBottomBarStore = create<{ bar: { height: number } | null }>(() => ({ bar: null }));

/** Publishes `height` until the returned function is called or another bar is registered. */
export function registerBottomBar(height: number): () => void {
  const bar = { height };
  useBottomBarStore.setState({ bar });
  return () => useBottomBarStore.setState((state) => (state.bar === bar ? { bar: null } : state));
}
