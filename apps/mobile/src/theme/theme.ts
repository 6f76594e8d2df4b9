import { DEFAULT_ACCENT, type Language } from '@upbow/shared/records';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colours, type ColourScheme, createColours } from './colours';
import { createTypography, type Typography } from './typography';

export interface Theme {
  scheme: ColourScheme;
  colours: Colours;
  typography: Typography;
}

export function createTheme(scheme: ColourScheme, accent: string, language: Language): Theme {
  return { scheme, colours: createColours(scheme, accent), typography: createTypography(language) };
}

export const ThemeContext = createContext(createTheme('light', DEFAULT_ACCENT, 'en'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme and shared by all its users. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
