import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

/**
 * Ignores `isInternetReachable`. Android derives it from a Google address that
 * a company network can block, and on iOS a slow probe reads as offline. A
 * request to an unreachable server fails by itself.
 */
export function createNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // iOS polls a Google address by default. configure() removes existing
  // subscriptions, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    // isConnected is null while its value is unknown.
    isOnline = isConnected !== false;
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
