import { v5 as deriveUuid } from 'uuid';
import { useClientId } from './useClientId';

/**
 * Adds the `id` to each create of a form that stays open. The id depends on the
 * content: a retry stores nothing twice, and text that was edited after a lost
 * response is not mistaken for a retry.
 */
export function useIdempotentCreate<Content extends object>(
  sendRecord: (record: Content) => Promise<unknown>,
) {
  const { clientId, renewClientId } = useClientId();

  return async function createRecord(content: Content): Promise<void> {
    const id = deriveUuid(JSON.stringify(content), clientId);
    await sendRecord({ ...content, id });
    renewClientId();
  };
}
