import { createContext, useContext } from 'react';

/** Holds what differs by environment. docs/architecture.md lists each adapter's interface. */
export const AdaptersContext = createContext(null);

export const useAdapters = () => useContext(AdaptersContext);
