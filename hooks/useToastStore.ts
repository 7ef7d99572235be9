import { create } from "zustand";

import { getErrorMessage } from "~/utils/errorMessages";

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null; toastCount: number }>(() => ({
  toast: null,
  toastCount: 0,
}));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ toastCount }) => ({ toast, toastCount: toastCount + 1 }));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Reports a failed action that has no form to show its error in. */
export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}
