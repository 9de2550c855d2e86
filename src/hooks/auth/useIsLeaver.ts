import { createContext, useContext } from 'react';

export const IsLeaverContext = createContext(false);

/** True after the last day of employment, once its shift is over. */
export function useIsLeaver(): boolean {
  return useContext(IsLeaverContext);
}
