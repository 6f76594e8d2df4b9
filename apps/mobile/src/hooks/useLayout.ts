import { useWindowDimensions } from 'react-native';

import { LAYOUT } from '@/theme';

interface Layout {
  /** A tablet, a computer or a phone on its side. */
  isWide: boolean;
  /** A phone on its side. */
  isShort: boolean;
}

const SHORT_WINDOW_HEIGHT = 480;

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW_HEIGHT && width > LAYOUT.columnMaxWidth;
  return { isWide: isShort || width >= LAYOUT.wideBreakpoint, isShort };
}
