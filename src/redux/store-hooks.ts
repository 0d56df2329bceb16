import { useDispatch, useSelector } from 'react-redux';
import type { RootState, Store } from './store';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<RootState>();
