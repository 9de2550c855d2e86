import {
  attachmentSchema,
  type Attachment,
} from '@muster/domain/media/attachment';
import { amountSchema } from '@muster/domain/money/amount';
import { onboardingInputSchema } from '@muster/domain/onboarding/form-schema';
import { z } from 'zod';

export const ONBOARDING_DRAFT_ID = 'onboarding';

export const claimEditsSchema = z
  .object({
    date: z.string(),
    category: z.string(),
    amount: z.string().pipe(amountSchema.catch('')),
    currency: z.string(),
    description: z.string(),
    receipts: z.array(attachmentSchema),
  })
  .partial();

/**
 * Input that the server does not hold yet, as typed. `id` names the record, and
 * `edits` has only the fields that the user changed, so the others stay current.
 */
export const draftSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('claim'),
    id: z.string(),
    /** False for edits of a draft that the server holds. */
    isNew: z.boolean(),
    edits: claimEditsSchema,
  }),
  z.object({
    kind: z.literal('onboarding'),
    id: z.literal(ONBOARDING_DRAFT_ID),
    edits: onboardingInputSchema.partial(),
  }),
  z.object({
    kind: z.literal('message'),
    id: z.string(),
    thread: z.enum(['task', 'ticket']),
    edits: z.object({ id: z.string(), body: z.string() }),
  }),
]);

export type Draft = z.infer<typeof draftSchema>;

export type DraftOf<Kind> = Extract<Draft, { kind: Kind }>;

export function listAttachments({ kind, edits }: Draft): Attachment[] {
  if (kind === 'claim') {
    return edits.receipts ?? [];
  }
  return kind === 'onboarding' && edits.idPhoto ? [edits.idPhoto] : [];
}
