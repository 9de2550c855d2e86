import { createContext } from 'react';

/** True for a tab's screen, which lies below the tab header and behind the tab bar. */
export const IsInsideTabsContext = createContext(false);
