import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { BRAND } from '@/theme';

const SIZE = 200;
const QUIET_ZONE_MODULES = 4;

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, data } = useMemo(() => encode(text, { border: QUIET_ZONE_MODULES }), [text]);
  const modules = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill={BRAND.white} />
        <Path d={modules.join('')} fill={BRAND.ink} />
      </Svg>
    </View>
  );
}
