import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADIUS, useTheme } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  colour?: string;
}

export function ProgressBar({ label, fraction, colour }: ProgressBarProps): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colour ?? colours.accent.fill },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colours.border },
  fill: { height: '100%', borderRadius: RADIUS.full },
}));
