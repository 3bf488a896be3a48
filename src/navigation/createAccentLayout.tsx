import type {ReactNode} from 'react';
import {AccentContext} from '../theme/ThemeContext';
import type {AccentName} from '../theme/themes';

/** Returns a route `layout` that gives the route's screen its accent. */
export function createAccentLayout(accentName: AccentName) {
  return ({children}: {children: ReactNode}) => (
    <AccentContext value={accentName}>{children}</AccentContext>
  );
}
