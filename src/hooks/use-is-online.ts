import { useStoreSelector } from '../redux/store-hooks';

export function useIsOnline(): boolean {
  return useStoreSelector(state => state.services.isOnline);
}
