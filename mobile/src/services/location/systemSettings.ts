import { Linking } from 'react-native';

export const openSystemSettings: (() => void) | undefined = () => void Linking.openSettings();
