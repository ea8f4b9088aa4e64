import { defineStoredValue } from '../../data/localStore';
import { type Preferences, preferencesChanged } from './preferencesSlice';
import type { AsyncThunk } from './store';

const storedPreferences = defineStoredValue<Partial<Preferences>>(
  'preferences',
  {},
);

export function restorePreferences(): AsyncThunk {
  return async dispatch => {
    dispatch(preferencesChanged(await storedPreferences.read()));
  };
}

export function savePreferences(changes: Partial<Preferences>): AsyncThunk {
  return async (dispatch, getState) => {
    dispatch(preferencesChanged(changes));
    await storedPreferences.write(getState().preferences);
  };
}
