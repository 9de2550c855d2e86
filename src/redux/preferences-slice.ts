import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n/languages';
import type { ThemePreference } from '../themes/colors';
import { signedIn, signedOut } from './auth-slice';

/** These belong to the signed-in employee; the others belong to the phone. */
interface EmployeePreferences {
  areNotificationsEnabled: boolean;
  hasSeenPrimer: boolean;
  /** The primer was seen with a field employee's text about tracking. */
  hasSeenTrackingPrimer: boolean;
  hasSeenDeviceLockOffer: boolean;
}

export interface Preferences extends EmployeePreferences {
  theme: ThemePreference;
  /** Null follows the phone's language. */
  language: Language | null;
}

interface PreferencesState extends Preferences {
  /** Set aside at sign-out, for when the employee signs in here again. */
  savedByEmployee: Record<string, EmployeePreferences>;
}

const EMPLOYEE_DEFAULTS: EmployeePreferences = {
  areNotificationsEnabled: true,
  hasSeenPrimer: false,
  hasSeenTrackingPrimer: false,
  hasSeenDeviceLockOffer: false,
};

const initialState: PreferencesState = {
  theme: 'dark',
  language: null,
  savedByEmployee: {},
  ...EMPLOYEE_DEFAULTS,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload: employeeId }) => ({
        ...state,
        ...EMPLOYEE_DEFAULTS,
        ...state.savedByEmployee[employeeId],
      }))
      .addCase(signedOut, (state, { payload: { employeeId } }) => {
        const { theme, language, savedByEmployee, ...own } = state;
        return {
          theme,
          language,
          savedByEmployee: {
            ...savedByEmployee,
            ...(employeeId && { [employeeId]: own }),
          },
          ...EMPLOYEE_DEFAULTS,
        };
      }),
});

export const { preferencesChanged } = preferencesSlice.actions;
