import { create } from 'zustand';

export interface ToastContent {
  message: string;
  kind: 'info' | 'success' | 'error';
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

/** Replaces the visible toast. Callable outside React. */
export function showToast(message: string, kind: ToastContent['kind'] = 'info'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
