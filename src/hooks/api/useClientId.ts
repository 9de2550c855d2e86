import { useCallback, useState } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * The `id` for a create. It stays the same across retries, so the server stores
 * one record. A form that stays open calls `renewClientId` after each success.
 */
export function useClientId() {
  const [clientId, setClientId] = useState(() => createUuid());
  const renewClientId = useCallback(() => setClientId(createUuid()), []);
  return { clientId, renewClientId };
}
