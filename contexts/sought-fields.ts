import { createContext } from 'react';

/** The paths that a form is bringing into view. Whatever folds one of them away opens. */
export const SoughtFields = createContext<readonly string[]>([]);
