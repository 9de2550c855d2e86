import type { PunchType } from '@muster/domain/punches/schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why a session ended without the employee asking for it. */
export type SignOutReason = 'session_expired' | 'pin_attempts_exceeded';

/** A punch that was still queued when the server ended the session. */
export interface StrandedPunch {
  id: string;
  type: PunchType;
  /** In the company's zone, which the phone forgets at sign-out. */
  date: string;
  time: string;
}

/** A mailed code that has yet to be entered. Times are on the phone's clock. */
export interface PendingCode {
  email: string;
  sentAt: number;
  expiresAt: number;
  /** Counted here, because the server's answer must not reveal who is an employee. */
  wrongCount: number;
}

interface SignOut {
  employeeId: string | null;
  reason: SignOutReason | null;
  strandedPunches: StrandedPunch[];
}

interface AuthState {
  employeeId: string | null;
  /** False from sign-in until the first unlock; only then can a PIN be set. */
  hasUnlocked: boolean;
  /** The phone's lock was found removed, so a later one may be anyone's. */
  hasLostDeviceLock: boolean;
  isLocked: boolean;
  /** Increments each time the app locks, also when it was locked already. */
  lockCount: number;
  signOutReason: SignOutReason | null;
  strandedPunches: StrandedPunch[];
  pendingCode: PendingCode | null;
}

const initialState: AuthState = {
  employeeId: null,
  hasUnlocked: false,
  hasLostDeviceLock: false,
  isLocked: true,
  lockCount: 0,
  signOutReason: null,
  strandedPunches: [],
  pendingCode: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    codeSent: (
      state,
      action: PayloadAction<Omit<PendingCode, 'wrongCount'>>,
    ) => {
      state.pendingCode = { ...action.payload, wrongCount: 0 };
    },
    codeRefused: ({ pendingCode }) => {
      if (pendingCode) {
        pendingCode.wrongCount += 1;
      }
    },
    codeAbandoned: state => {
      state.pendingCode = null;
    },
    signedIn: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      employeeId: action.payload,
    }),
    signedOut: (_state, action: PayloadAction<SignOut>) => ({
      ...initialState,
      signOutReason: action.payload.reason,
      strandedPunches: action.payload.strandedPunches,
    }),
    locked: state => {
      state.isLocked = true;
      state.lockCount += 1;
    },
    deviceLockLost: state => {
      state.hasLostDeviceLock = true;
    },
    unlocked: state => {
      state.isLocked = false;
      state.hasUnlocked = true;
    },
  },
});

export const {
  codeSent,
  codeRefused,
  codeAbandoned,
  signedIn,
  signedOut,
  locked,
  deviceLockLost,
  unlocked,
} = authSlice.actions;
