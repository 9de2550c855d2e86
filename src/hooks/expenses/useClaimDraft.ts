import { findCategory } from '@muster/domain/company/categories';
import { createClaimFormSchema } from '@muster/domain/expenses/form-schema';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import { toServerAttachment } from '@muster/domain/media/attachment';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useProfile } from '../auth/useProfile';
import { useDraftForm } from '../drafts/useDraftForm';

/** A claim form's input. Closing the form deletes its draft, except after `keepDraft`. */
export function useClaimDraft(claim: ExpenseClaim | undefined) {
  const { drafts } = useServices();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const today = useToday();
  const profile = useProfile();
  const { currency, expense_categories: categories } = profile.company;
  const isKept = useRef(false);
  const [id] = useState(
    () =>
      claim?.id ??
      drafts.getDrafts().find(draft => draft.kind === 'claim' && draft.isNew)
        ?.id ??
      createUuid(),
  );
  const schema = useMemo(
    () => createClaimFormSchema(today, profile),
    [today, profile],
  );
  const savedValues = useMemo(
    () => ({
      status: 'submitted' as const,
      date: claim?.date ?? today,
      category: (claim && findCategory(categories, claim.category)) ?? '',
      amount: claim?.amount ?? '',
      currency: claim?.currency ?? currency,
      description: claim?.description ?? '',
      receipts:
        claim?.receipts.map(({ path, mime }) =>
          toServerAttachment(path, mime),
        ) ?? [],
    }),
    [claim, categories, currency, today],
  );
  const { form, isRestored, saveDraft } = useDraftForm(schema, savedValues, {
    kind: 'claim',
    id,
    isNew: !claim,
    // A claim that is finished on a later day keeps the date that it showed.
    edits: claim ? {} : { date: today, currency },
  });

  useEffect(() => {
    // When Android destroys the activity, the form unmounts but its route remains.
    return function deleteIfClosed() {
      const routes = navigation.getState()?.routes;
      if (!isKept.current && !routes?.some(route => route.key === routeKey)) {
        drafts.removeDraft(id);
      }
    };
  }, [navigation, routeKey, drafts, id]);

  /** Returns false when the phone cannot store the draft. */
  function keepDraft(): boolean {
    isKept.current = saveDraft();
    return isKept.current;
  }

  return { id, form, isRestored, keepDraft };
}
