import { useDispatch, useSelector } from 'react-redux';
import type { RootState, StoreDispatch } from '../redux/store/storeTypes';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<RootState>();
