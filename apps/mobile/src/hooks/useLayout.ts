import { useWindowDimensions } from 'react-native';

import { LAYOUT } from '@/theme';

interface Layout {
  /** A tablet, a computer or a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The system's font scale is so high that text needs the full width of its row. */
  hasLargeText: boolean;
}

const SHORT_WINDOW_HEIGHT = 480;
const LARGE_FONT_SCALE = 1.4;

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW_HEIGHT && width > LAYOUT.columnMaxWidth;
  return {
    isWide: isShort || width >= LAYOUT.wideBreakpoint,
    isShort,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
