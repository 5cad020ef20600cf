import { createContext } from 'react';

/** Overrides the system colour scheme for a subtree. The camera screens are always dark. */
export const ColorSchemeContext = createContext(null);
