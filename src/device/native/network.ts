import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNetwork(serverUrl: string): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // Replaces the Google URL that iOS polls by default. configure() removes
  // existing subscriptions, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    // Any response, 503 included, proves that the network works.
    reachabilityTest: async () => true,
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    // Each field is null while its value is unknown.
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
