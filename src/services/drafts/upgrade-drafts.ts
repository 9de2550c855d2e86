import {
  attachmentSchema,
  toServerAttachment,
  type Attachment,
} from '@muster/domain/media/attachment';
import { mediaSchema } from '@muster/domain/media/schemas';
import { onboardingInputSchema } from '@muster/domain/onboarding/form-schema';
import { z } from 'zod';
import { importAttachment } from '../media/attachments';
import { createSessionValue } from '../storage/session-value';
import type { Services } from '../types';
import {
  claimEditsSchema,
  listAttachments,
  ONBOARDING_DRAFT_ID,
  type Draft,
} from './draft-format';

const receiptSchema = z.union([
  z
    .object({ file: attachmentSchema.omit({ location: true }) })
    .transform(({ file }) => ({ location: 'phone' as const, ...file })),
  z
    .object({ media: mediaSchema })
    .transform(({ media }) => toServerAttachment(media.path, media.mime)),
]);

/** The formats of app version 1.0, by storage key. */
const EARLIER_FORMATS: Record<string, z.ZodType<Draft[]>> = {
  'unsent-claims': z
    .object({
      id: z.string(),
      isNew: z.boolean(),
      fields: claimEditsSchema,
      receipts: z.array(receiptSchema),
    })
    .transform(({ id, isNew, fields, receipts }): Draft => {
      return { kind: 'claim', id, isNew, edits: { ...fields, receipts } };
    })
    .array(),
  'onboarding-draft': onboardingInputSchema
    // Only a photo on the phone is an edit.
    .extend({ idPhoto: attachmentSchema.optional().catch(undefined) })
    .transform(edits => [
      { kind: 'onboarding', id: ONBOARDING_DRAFT_ID, edits },
    ]),
};

/** Version 1.0 kept it in the cache directory, which ends with the session. */
async function relocateFile({ device }: Services, file: Attachment) {
  if (file.location === 'phone') {
    const source = { ...file, uri: device.files.getUri(file.path) };
    file.path = (await importAttachment(device.files, source)).path;
  }
}

export async function upgradeDrafts(services: Services): Promise<void> {
  for (const [key, schema] of Object.entries(EARLIER_FORMATS)) {
    const stored = createSessionValue(services, key, schema);
    const drafts = stored.read() ?? [];
    const files = drafts.flatMap(listAttachments);
    await Promise.allSettled(files.map(file => relocateFile(services, file)));
    if (drafts.map(services.drafts.saveDraft).every(isDurable => isDurable)) {
      stored.remove();
    }
  }
}
