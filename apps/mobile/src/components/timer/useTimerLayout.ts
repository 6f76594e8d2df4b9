import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { LAYOUT } from '@/theme';

interface TimerLayout {
  /** The dial stands beside the controls. An upright tablet stacks them, as a phone does. */
  isSideBySide: boolean;
  dialSize: number;
  /** The height within which the two columns are centred. */
  contentHeight: number;
}

const MIN_DIAL_SIZE = 240;
const MAX_DIAL_SIZE = 460;

export function useTimerLayout(): TimerLayout {
  const { width, height } = useWindowDimensions();
  const { isWide } = useLayout();
  const isSideBySide = isWide && width > height;
  const columnWidth = (isSideBySide ? width / 2 : width) - LAYOUT.gutter * 2;
  const heightShare = Math.max(height * (isWide ? 0.72 : 0.36), MIN_DIAL_SIZE);
  return {
    isSideBySide,
    // react-native-svg truncates a fractional size, which clips the ring.
    dialSize: Math.floor(Math.min(columnWidth, heightShare, MAX_DIAL_SIZE)),
    contentHeight: height * 0.8,
  };
}
