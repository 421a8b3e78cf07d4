import { usePlatform } from '../store/ServicesContext';
import { useObservable } from './useObservable';

export function useIsOnline(): boolean {
  return useObservable(usePlatform().isOnline);
}
