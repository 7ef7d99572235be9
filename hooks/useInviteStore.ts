import { create } from "zustand";

/** The code that the join sheet opens with, or null while it is closed. It outlasts sign-in. */
export const useInviteStore = create<{ code: string | null }>(() => ({ code: null }));

/** Opens the join sheet once the user is signed in. With an empty `code`, the sheet asks for one. */
export function showInvite(code: string): void {
  useInviteStore.setState({ code });
}

export function hideInvite(): void {
  useInviteStore.setState({ code: null });
}
