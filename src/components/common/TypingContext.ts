import {createContext} from 'react';

/** Receives each edit of a text field, which no touch handler can observe. */
export const TypingContext = createContext<(() => void) | null>(null);
