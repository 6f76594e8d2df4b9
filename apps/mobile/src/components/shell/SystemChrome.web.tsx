import { type ReactNode, useEffect } from 'react';

import { useFormatters } from '@/providers';
import { useTheme } from '@/theme';

/** Applies the theme and language to the document, which styles scroll bars and selects fonts. */
export function SystemChrome(): ReactNode {
  const { colours, scheme } = useTheme();
  const { language } = useFormatters();

  useEffect(() => {
    const root = document.documentElement;
    root.lang = language;
    root.style.colorScheme = scheme;
    root.style.backgroundColor = colours.page;
    root.style.setProperty('--focus-colour', colours.text);
    document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colours.page);
  }, [colours, language, scheme]);

  return null;
}
