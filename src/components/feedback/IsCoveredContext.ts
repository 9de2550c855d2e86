import { createContext } from 'react';

/**
 * True while the app lock covers the screens. A native modal draws above the
 * lock, so every component that opens one hides it while this is true.
 */
export const IsCoveredContext = createContext(false);
