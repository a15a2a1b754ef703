import { createContext } from 'react';

/** Whether the enclosing page of the pager is the one in view. A context, so that no page renders again for it. */
export const PageVisibilityContext = createContext(true);
