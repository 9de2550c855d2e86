import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import {
  preferencesChanged,
  type Preferences,
} from '../../redux/preferences-slice';
import { useStoreSelector } from './useStoreSelector';

export function usePreferences() {
  const dispatch = useDispatch();
  const preferences: Preferences = useStoreSelector(state => state.preferences);
  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => {
      dispatch(preferencesChanged(changes));
    },
    [dispatch],
  );
  return { preferences, updatePreferences };
}
