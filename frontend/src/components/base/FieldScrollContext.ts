import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls a field into view. A scrollable `Screen` provides it to its content. */
export const FieldScrollContext = createContext<((field: View | null) => void) | null>(null);
