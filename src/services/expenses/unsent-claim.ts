import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { amountSchema } from '@muster/domain/money/amount';
import { z } from 'zod';
import { CACHE_DIRECTORY } from '../../constants/files';
import type { Unsubscribe } from '../../device/types';
import { createSessionValue } from '../storage/session-value';
import type { Services } from '../types';
import { queuedReceiptSchema } from './queued-receipt';

/** A claim form's input as typed, which the server does not hold yet. */
const unsentClaimSchema = z.object({
  /** The draft's id, or the client id of a new claim. */
  id: z.string(),
  isNew: z.boolean(),
  fields: z.object({
    date: z.string(),
    category: z.string(),
    amount: amountSchema.catch(''),
    currency: z.string(),
    description: z.string(),
  }),
  receipts: z.array(queuedReceiptSchema),
});

type UnsentClaim = z.infer<typeof unsentClaimSchema>;

function getStoredClaims(services: Services) {
  return createSessionValue(
    services,
    'unsent-claims',
    z.array(unsentClaimSchema),
  );
}

function listOtherClaims(services: Services, id: string): UnsentClaim[] {
  const claims = getStoredClaims(services).read() ?? [];
  return claims.filter(claim => claim.id !== id);
}

export function getReceiptDirectory(claimId: string): string {
  return `${CACHE_DIRECTORY}/receipts/${claimId}`;
}

/** The unsent edits of `draft` or, without one, the unsent new claim. */
export function findUnsentClaim(
  services: Services,
  draft?: ExpenseClaim,
): UnsentClaim | undefined {
  return getStoredClaims(services)
    .read()
    ?.find(claim => (draft ? claim.id === draft.id : claim.isNew));
}

export function storeUnsentClaim(services: Services, claim: UnsentClaim): void {
  getStoredClaims(services).write([
    ...listOtherClaims(services, claim.id),
    claim,
  ]);
}

export function deleteUnsentClaim(services: Services, id: string): void {
  getStoredClaims(services).write(listOtherClaims(services, id));
  void services.device.files.deletePath(getReceiptDirectory(id));
}

/** Deletes every unsent claim at sign-out. */
export function startUnsentClaimCleanup(services: Services): Unsubscribe {
  return getStoredClaims(services).start();
}
