import NetInfo from '@react-native-community/netinfo';

import { createObservable, type Observable } from '../../utils/observable';

export function observeConnectivity(apiBaseUrl: string): Observable<boolean> {
  // NetInfo's default reachabilityUrl is a third party's.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/healthz`,
    reachabilityMethod: 'GET',
  });
  const isOnline = createObservable(true);
  // Both fields are null while unknown.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    isOnline.set(isConnected !== false && isInternetReachable !== false),
  );
  return isOnline;
}
