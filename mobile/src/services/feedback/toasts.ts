import { create } from 'zustand';

const SHOWN_MS = 4000;
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

/** A short word that something worked. A failure belongs beside what failed, where it stays. */
export function showToast(message: string): void {
  clearTimeout(hideTimer);
  useToast.setState({ message });
  hideTimer = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
}
