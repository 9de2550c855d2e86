import type { Profile } from '@muster/domain/employees/schemas';
import {
  onboardingInputSchema,
  type IdPhoto,
  type OnboardingInput,
} from '@muster/domain/onboarding/form-schema';
import { canSubmitOnboarding } from '@muster/domain/onboarding/status';
import { v4 as createUuid } from 'uuid';
import { CACHE_DIRECTORY } from '../../constants/files';
import type { PickedFile } from '../../device/pickers';
import type { Unsubscribe } from '../../device/types';
import { combineSubscriptions } from '../events/subscriptions';
import { createSessionValue } from '../storage/session-value';
import type { Services } from '../types';

const PHOTO_DIRECTORY = `${CACHE_DIRECTORY}/onboarding`;

/** The draft is persisted, because Android can end the app while the camera is open. */
export function getStoredDraft(services: Services) {
  return createSessionValue(
    services,
    'onboarding-draft',
    onboardingInputSchema,
  );
}

/** The employee's unsent input, or else what the server already holds. */
export function loadInitialInput(
  services: Services,
  profile: Profile,
): OnboardingInput {
  const draft = getStoredDraft(services).read();
  if (draft) {
    return draft;
  }
  return {
    full_name: profile.full_name ?? '',
    date_of_birth: profile.date_of_birth ?? '',
    phone: profile.phone ?? '',
    address: profile.address ?? '',
    bank_account: '',
    repeatedBankAccount: '',
    bank_code: profile.bank_code ?? '',
    idPhoto: profile.id_doc_path
      ? { location: 'server', path: profile.id_doc_path }
      : null,
  };
}

/** Moves a picker's temporary file to the draft's directory. */
export async function importIdPhoto(
  { device: { files } }: Services,
  { uri, name, mime }: PickedFile,
): Promise<IdPhoto> {
  const path = `${PHOTO_DIRECTORY}/${createUuid()}.${mime.split('/')[1]}`;
  await files.importFile(uri, path);
  await files.deleteTemporaryFile(uri);
  return { location: 'phone', path, name, mime };
}

/** Deletes the draft, with its full account number, once it is sent or at sign-out. */
export function startDraftCleanup(services: Services): Unsubscribe {
  const storedDraft = getStoredDraft(services);

  function removeSubmittedDraft(): void {
    const status = services.profile.getProfile()?.onboarding_status;
    if (status && !canSubmitOnboarding(status) && storedDraft.read()) {
      storedDraft.remove();
      void services.device.files.deletePath(PHOTO_DIRECTORY);
    }
  }

  return combineSubscriptions([
    storedDraft.start(),
    services.profile.subscribe(removeSubmittedDraft),
  ]);
}
