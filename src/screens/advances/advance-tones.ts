import type { AdvanceStatus } from '@muster/domain/advances/schemas';
import type { Tone } from '../../themes/colors';

export const ADVANCE_TONES: Record<AdvanceStatus, Tone> = {
  pending: 'waiting',
  approved: 'good',
  rejected: 'bad',
  disbursed: 'neutral',
  repaid: 'muted',
};
