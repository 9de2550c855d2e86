import { useSelector } from 'react-redux';
import type { StoreState } from '../../redux/store';

export const useStoreSelector = useSelector.withTypes<StoreState>();
