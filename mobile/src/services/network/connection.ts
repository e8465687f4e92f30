import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { SERVER_URL } from '@/services/api/serverUrl';
import { onForeground } from '@/services/lifecycle/foreground';

interface Connection {
  /** The phone is on Wi-Fi or mobile data. */
  hasNetwork: boolean;
  /** And the last probe got through. */
  isOnline: boolean;
}

/** A hint for banners and retries. Only a call can tell whether the server is reached. */
export const useConnection = create<Connection>(() => ({ hasNetwork: true, isOnline: true }));

export function watchConnection(): void {
  // The default probe would tell Google each time that the app is open.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const hasNetwork = isConnected !== false;
    useConnection.setState({ hasNetwork, isOnline: hasNetwork && isInternetReachable !== false });
  });
  // iOS misses changes that happen in the background.
  onForeground(() => void NetInfo.refresh());
}

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => now.isOnline && !before.isOnline && listener());
}
