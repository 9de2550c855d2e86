import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why a session ended without the employee asking for it. */
export type SignOutReason = 'session_expired' | 'pin_attempts_exceeded';

interface AuthState {
  employeeId: string | null;
  /** False from sign-in until the first unlock; only then can a PIN be set. */
  hasUnlocked: boolean;
  isLocked: boolean;
  /** Increments each time the app locks, also when it was locked already. */
  lockCount: number;
  signOutReason: SignOutReason | null;
}

const initialState: AuthState = {
  employeeId: null,
  hasUnlocked: false,
  isLocked: true,
  lockCount: 0,
  signOutReason: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      employeeId: action.payload,
    }),
    signedOut: (_state, action: PayloadAction<SignOutReason | null>) => ({
      ...initialState,
      signOutReason: action.payload,
    }),
    locked: state => {
      state.isLocked = true;
      state.lockCount += 1;
    },
    unlocked: state => {
      state.isLocked = false;
      state.hasUnlocked = true;
    },
  },
});

export const { signedIn, signedOut, locked, unlocked } = authSlice.actions;
