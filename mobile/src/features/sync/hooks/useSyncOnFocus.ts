import { useFocusEffect } from '@react-navigation/native';
import { syncNow } from '@/data/sync/startSync.service';

const sync = (): void => void syncNow();

/** Fetches what other phones have changed, each time that the screen comes into view. */
export function useSyncOnFocus(): void {
  useFocusEffect(sync);
}
