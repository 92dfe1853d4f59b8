import { createContext } from 'react';

/** False inside a tab that stays mounted while another one is selected. */
export const TabVisibilityContext = createContext(true);
