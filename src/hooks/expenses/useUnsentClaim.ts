import type { ClaimFormValues } from '@muster/domain/expenses/form-schema';
import type { ExpenseClaim } from '@muster/domain/expenses/schemas';
import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { toQueuedReceipt } from '../../services/expenses/queued-receipt';
import { createReceiptQueue } from '../../services/expenses/receipt-queue';
import {
  deleteUnsentClaim,
  findUnsentClaim,
  storeUnsentClaim,
} from '../../services/expenses/unsent-claim';
import type { Services } from '../../services/types';
import { useServices } from '../app/useServices';
import type { ZodForm } from '../forms/useZodForm';

function loadClaim(services: Services, draft: ExpenseClaim | undefined) {
  const restored = findUnsentClaim(services, draft);
  const id = draft?.id ?? restored?.id ?? createUuid();
  const receipts =
    restored?.receipts ?? draft?.receipts.map(toQueuedReceipt) ?? [];
  return {
    id,
    restored,
    receiptQueue: createReceiptQueue(services, id, receipts),
  };
}

/**
 * Stores the input and receipts of `form` on the phone, and restores them when
 * the form opens again. Closing the form deletes them, except by `closeAndKeep`.
 */
export function useUnsentClaim(
  form: ZodForm<ClaimFormValues, ClaimFormValues>,
  draft: ExpenseClaim | undefined,
) {
  const services = useServices();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const [{ id, restored, receiptQueue }] = useState(() =>
    loadClaim(services, draft),
  );
  const isKept = useRef(false);
  const isNew = !draft;

  useEffect(() => {
    if (restored) {
      const receiptKeys = restored.receipts.map(({ key }) => key);
      // With the defaults kept, the restored input counts as unsaved.
      form.reset(
        { ...restored.fields, status: 'submitted', receiptKeys },
        { keepDefaultValues: true },
      );
    }
  }, [form, restored]);

  // `ReceiptsField` reports every change of the queue as a change of the form.
  useEffect(
    () =>
      form.watch((_values, { type }) => {
        if (type === 'change') {
          const fields = form.getValues();
          const { receipts } = receiptQueue.getState();
          storeUnsentClaim(services, { id, isNew, fields, receipts });
        }
      }).unsubscribe,
    [form, receiptQueue, services, id, isNew],
  );

  useEffect(() => receiptQueue.start(), [receiptQueue]);

  useEffect(() => {
    // When Android destroys the activity, the form unmounts but its route remains.
    return function deleteIfClosed() {
      const isOpen = navigation
        .getState()
        ?.routes.some(route => route.key === routeKey);
      if (!isOpen && !isKept.current) {
        deleteUnsentClaim(services, id);
      }
    };
  }, [navigation, routeKey, services, id]);

  function closeAndKeep(): void {
    isKept.current = true;
    form.reset(form.getValues());
    navigation.goBack();
  }

  return {
    id,
    isNew,
    receiptQueue,
    isRestored: Boolean(restored),
    closeAndKeep,
  };
}

/** Whether a new claim is stored on the phone, as of the screen's last focus. */
export function useHasUnsentClaim(): boolean {
  const services = useServices();
  const [hasUnsentClaim, setHasUnsentClaim] = useState(false);
  useFocusEffect(
    useCallback(
      () => setHasUnsentClaim(Boolean(findUnsentClaim(services))),
      [services],
    ),
  );
  return hasUnsentClaim;
}
