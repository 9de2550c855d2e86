import { pickChangedValues } from '@muster/domain/api/changed-values';
import type { Profile } from '@muster/domain/employees/schemas';
import { toServerAttachment } from '@muster/domain/media/attachment';
import type { OnboardingInput } from '@muster/domain/onboarding/form-schema';
import { canSubmitOnboarding } from '@muster/domain/onboarding/status';
import type { Unsubscribe } from '../../device/types';
import { ONBOARDING_DRAFT_ID } from '../drafts/draft-format';
import type { Services } from '../types';

/** What the server holds, as form input. An empty `account` keeps the stored one. */
export function toOnboardingInput(
  profile: Profile,
  account = '',
): OnboardingInput {
  return {
    full_name: profile.full_name ?? '',
    date_of_birth: profile.date_of_birth ?? '',
    phone: profile.phone ?? '',
    address: profile.address ?? '',
    bank_account: account,
    repeatedBankAccount: account,
    bank_code: profile.bank_code ?? '',
    idPhoto: profile.id_doc_path
      ? toServerAttachment(profile.id_doc_path)
      : null,
  };
}

/**
 * Drops the joiner's edit of a field that an admin has corrected since, and the
 * whole draft, with its full account number, once the details are sent.
 */
export function startOnboardingDraftUpdates({
  drafts,
  offlineStore,
}: Services): Unsubscribe {
  let knownProfile = offlineStore.getProfile();

  return offlineStore.subscribe(() => {
    const previous = knownProfile;
    const profile = offlineStore.getProfile();
    const draft = drafts.findDraft('onboarding', ONBOARDING_DRAFT_ID);
    knownProfile = profile;
    if (!profile || !draft) {
      return;
    }
    if (!canSubmitOnboarding(profile.onboarding_status)) {
      drafts.removeDraft(draft.id);
    } else if (previous) {
      const corrections = pickChangedValues(
        toOnboardingInput(previous, previous.bank_account ?? ''),
        toOnboardingInput(profile, profile.bank_account ?? ''),
      );
      const edits = Object.entries(draft.edits).filter(
        ([name]) => !(name in corrections),
      );
      drafts.saveDraft({ ...draft, edits: Object.fromEntries(edits) });
    }
  });
}
