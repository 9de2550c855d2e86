import { advanceKind } from './advance';
import { claimKind } from './claim';
import { leaveKind } from './leave';
import { cancellationKind } from './leave-cancellation';
import { profileKind } from './profile';
import { punchKind } from './punch';
import type { RecordKind } from './record-kind';
import { regularizationKind } from './regularization';
import { taskKind } from './task';
import { ticketKind } from './ticket';

/** In the order of the inbox. */
export const RECORD_KINDS: RecordKind[] = [
  profileKind,
  leaveKind,
  cancellationKind,
  regularizationKind,
  claimKind,
  advanceKind,
  ticketKind,
  taskKind,
  punchKind,
];
