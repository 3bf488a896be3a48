import {useMemo, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import {useStore} from 'zustand';
import {useAccessibility} from '../../hooks/useAccessibility';
import {useSetting} from '../../hooks/useSetting';
import {useStores} from '../../hooks/useStores';
import {createPaperTheme} from '../../theme/libraryThemes';
import {ThemeContext} from '../../theme/ThemeContext';
import {darkTheme, lightTheme, nightTheme} from '../../theme/themes';

export function ThemeProvider({children}: {children: ReactNode}) {
  const [preference] = useSetting('theme');
  const systemScheme = useColorScheme();
  const {isMotionReduced} = useAccessibility();
  const isRedLightOn = useStore(
    useStores().light,
    ({session}) => session?.request.mode === 'red',
  );

  const scheme = preference === 'system' ? systemScheme : preference;
  const schemeTheme = scheme === 'light' ? lightTheme : darkTheme;
  const theme = isRedLightOn ? nightTheme : schemeTheme;
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
