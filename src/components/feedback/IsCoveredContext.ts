import { createContext } from 'react';

/**
 * True under the app lock or under another screen. A native modal draws above
 * both, so every component that opens one hides it while this is true.
 */
export const IsCoveredContext = createContext(false);
