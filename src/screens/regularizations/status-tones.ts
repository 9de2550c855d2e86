import type { Regularization } from '@muster/domain/regularizations/schemas';
import type { Tone } from '../../themes/colors';

export const STATUS_TONES: Record<Regularization['status'], Tone> = {
  pending: 'waiting',
  approved: 'good',
  rejected: 'bad',
  withdrawn: 'muted',
};
