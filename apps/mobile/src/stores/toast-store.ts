import { create } from 'zustand';

interface Toast {
  id: number;
  message: string;
  tone: 'success' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

/** Replaces the toast that is showing, if any. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, tone } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
