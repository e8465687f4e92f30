import './global.css';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StartGate } from './src/navigation/StartGate';
import { AppProviders } from './src/providers/AppProviders';

export function App(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <StartGate />
    </AppProviders>
  );
}
