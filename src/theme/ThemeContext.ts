import {createContext, useContext} from 'react';
import {darkTheme, type Accent, type AccentName, type Theme} from './themes';

export const ThemeContext = createContext<Theme>(darkTheme);

/** Names the accent of the controls below it. */
export const AccentContext = createContext<AccentName>('amber');

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the accent called `name`, or the surrounding accent without it. */
export function useAccent(name?: AccentName): Accent {
  const surroundingName = useContext(AccentContext);
  return useTheme().accents[name ?? surroundingName];
}
