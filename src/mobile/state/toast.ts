import { createStore } from '@/data/store';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  tone?: 'neutral' | 'good' | 'bad';
}

const READING_MS = 4000;
const ACTING_MS = 8000;

export const currentToast = createStore<Toast | null>(null);

/** The height of the bars at the foot of the page in front, which a toast stays above. */
export const toastClearance = createStore(0);

let expiry: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(expiry);
  currentToast.set(null);
}

/** Replaces any toast that is showing. */
export function showToast(toast: Toast): void {
  clearTimeout(expiry);
  currentToast.set(toast);
  expiry = setTimeout(dismissToast, toast.action || toast.tone === 'bad' ? ACTING_MS : READING_MS);
}
