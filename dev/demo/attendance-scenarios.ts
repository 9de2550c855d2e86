import type { PunchType } from '@muster/domain/punches/schemas';
import type { RegularizationDecision } from '@muster/domain/regularizations/schemas';

/** How one shift differs from a punctual one. */
export interface ShiftScenario {
  isAbsent?: boolean;
  /** Minutes from the shift's start to the first "in". */
  arrivalOffset?: number;
  /** Minutes from the shift's end to the last "out". */
  departureOffset?: number;
  /** The first "in" or the last "out". */
  missedPunch?: PunchType;
  outsideSitePunch?: PunchType;
  offlinePunch?: PunchType;
  /** Out is tapped by accident just after arriving, and replaced on request. */
  hasAccidentalOut?: boolean;
  /** Requests `missedPunch`; it stays pending without a `decision`. */
  regularization?: { reason: string; decision?: RegularizationDecision };
}

export const PUNCHING_ROLES = ['office', 'night', 'field', 'leaver'] as const;

export type PunchingRole = (typeof PUNCHING_ROLES)[number];

/**
 * Keyed by a shift's age: 1 is the latest that has ended. A missed punch needs
 * an age of 2 or more to be overdue at any hour, and of 7 or more to be too old
 * for the prompt on Home.
 */
export const SHIFT_SCENARIOS: Record<
  PunchingRole,
  Record<number, ShiftScenario>
> = {
  leaver: {},
  office: {
    1: { arrivalOffset: 25, departureOffset: -50 },
    3: {
      hasAccidentalOut: true,
      missedPunch: 'out',
      regularization: {
        reason: 'I tapped Out by mistake.',
        decision: {
          status: 'approved',
          reviewer_note: 'Your team lead confirms the full day.',
        },
      },
    },
    4: { outsideSitePunch: 'out' },
    6: {
      missedPunch: 'out',
      regularization: { reason: 'My phone ran out of battery.' },
    },
    7: { offlinePunch: 'in' },
    8: { arrivalOffset: 18 },
    9: { arrivalOffset: -2, missedPunch: 'out' },
    11: {
      missedPunch: 'in',
      regularization: {
        reason: 'The camera would not open at the gate.',
        decision: {
          status: 'approved',
          reviewer_note: 'Matches the gate register.',
        },
      },
    },
    13: { isAbsent: true },
    17: { departureOffset: -35 },
    22: { arrivalOffset: 42 },
    27: {
      missedPunch: 'out',
      regularization: {
        reason: 'Forgot to punch out.',
        decision: {
          status: 'rejected',
          reviewer_note:
            'The gate register shows 16:40. Send it again with that time.',
        },
      },
    },
    34: { arrivalOffset: 14 },
  },
  night: {
    2: { arrivalOffset: 20, departureOffset: 10 },
    4: { departureOffset: -40 },
    8: { missedPunch: 'out' },
    10: {
      missedPunch: 'out',
      regularization: {
        reason: 'The handover ran into the morning shift.',
        decision: { status: 'approved' },
      },
    },
    19: { isAbsent: true },
    24: { arrivalOffset: 31 },
  },
  field: {
    1: { outsideSitePunch: 'out' },
    3: { outsideSitePunch: 'in', arrivalOffset: 22 },
    4: { outsideSitePunch: 'out', offlinePunch: 'out' },
    5: {
      missedPunch: 'in',
      regularization: { reason: 'No GPS signal in the client’s basement.' },
    },
    9: { outsideSitePunch: 'out', departureOffset: 55 },
    16: { outsideSitePunch: 'in' },
    21: { departureOffset: -25 },
    30: { outsideSitePunch: 'out' },
  },
};
