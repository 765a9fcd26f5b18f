import { create } from 'zustand';

export type ToastTone = 'success' | 'error' | 'info';

export type ToastOptions = {
  message: string;
  tone: ToastTone;
  action?: { label: string; onPress: () => void };
};

/** `id` differs for each `showToast` call, so a repeated message restarts its timer. */
export type Toast = ToastOptions & { id: number };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastToastId = 0;

/** Replaces the visible toast, if any. */
export function showToast(options: ToastOptions): void {
  lastToastId += 1;
  useToastStore.setState({ toast: { ...options, id: lastToastId } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
