import { AppState } from 'react-native';
import { create } from 'zustand';

// Not "active": iOS calls the app inactive while its own permission dialog is up.
export const useForeground = create<{ isInFront: boolean }>((set) => {
  AppState.addEventListener('change', (state) => set({ isInFront: state !== 'background' }));
  return { isInFront: AppState.currentState !== 'background' };
});

export function onForeground(listener: () => void): () => void {
  return useForeground.subscribe((now, before) => now.isInFront && !before.isInFront && listener());
}
