import { createContext } from 'react';
import type { GestureType } from 'react-native-gesture-handler';

/** The back and forward gestures, for a control that must take precedence over them. */
export const EdgeSwipeContext = createContext<GestureType[]>([]);
