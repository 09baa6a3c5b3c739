import { createContext } from 'react';

/** False while the listeners get no data, as on a network without internet access, where the device reports online. */
export const ServerReachabilityContext = createContext(true);
