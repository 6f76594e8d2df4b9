import { useWindowDimensions, type ViewStyle } from 'react-native';

/** Returns the style of a row's item that wraps below `minWidth`, scaled with the system's text. */
export function useWrapStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  // Yoga would keep a stale `flexBasis` when a rotation turns a column into a row.
  return { flexGrow: 1, flexShrink: 1, width: minWidth * fontScale };
}
