import { expenseEndpoints } from '@muster/domain/expenses/endpoints';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import type { Draft } from '../../services/drafts/draft-format';
import { holdsDraft } from '../../services/expenses/claim-requests';
import { usePagedQuery } from '../api/usePagedQuery';
import { useServices } from '../app/useServices';
import { useSaveToast } from '../forms/useSaveToast';

/** The stored drafts, less each claim that was saved although its reply was lost. */
export function useUnsentDrafts(): Draft[] {
  const services = useServices();
  const { subscribe, getDrafts, findDraft, removeDraft } = services.drafts;
  const showSaveToast = useSaveToast();
  // While this screen is covered, the claim's form can be open above it.
  const isFocused = useIsFocused();
  const drafts = useSyncExternalStore(subscribe, getDrafts);
  const { data: claims = [] } = usePagedQuery(
    expenseEndpoints.listClaims,
    { query: {} },
    { enabled: drafts.some(draft => draft.kind === 'claim') },
  );

  useEffect(() => {
    for (const claim of isFocused ? claims : []) {
      const draft = findDraft('claim', claim.id);
      const isSaved = draft && holdsDraft(services, claim, draft);
      if (draft && (isSaved || claim.status !== 'draft')) {
        removeDraft(claim.id);
        showSaveToast(!isSaved);
      }
    }
  });

  return drafts;
}
