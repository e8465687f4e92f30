import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useErrorLog } from '@/services/errors/logError';
import { shareFile } from '@/services/files/shareFile';

function shareErrorLog(): Promise<void> {
  const lines = [
    `Castle Visit Tracker ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`,
    ...useErrorLog
      .getState()
      .errors.map(({ at, where, times, description }) => `${at} ${where} (${times}x): ${description}`),
  ];
  return shareFile({ name: 'castle-visits-errors', kind: 'txt', content: `${lines.join('\n')}\n` });
}

export function useErrorLogSharing(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: shareErrorLog });
}
