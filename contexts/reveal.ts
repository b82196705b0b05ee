import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the form around a view until that view is in sight. */
export const Reveal = createContext<((view: View) => void) | null>(null);
