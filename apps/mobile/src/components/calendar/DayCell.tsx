import { getDayOfMonth, type LocalDate } from '@upbow/shared/dates';
import { memo, type ReactNode, type Ref } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { useFormatters } from '@/providers';
import { createStylesHook, getTextColourOn, RADIUS, SIZE, useTheme } from '@/theme';

export interface DayMark {
  fill?: string;
  icon?: IconName;
  /** Follows the date in the screen-reader label. */
  description?: string;
}

interface DayCellProps extends DayMark {
  date: LocalDate;
  today: LocalDate;
  todayLabel: string;
  isCursor: boolean;
  onPress: (date: LocalDate) => void;
  ref?: Ref<View>;
}

export const DayCell = memo(function DayCell({
  date,
  today,
  todayLabel,
  isCursor,
  fill,
  icon,
  description,
  onPress,
  ref,
}: DayCellProps): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const plainColour = date > today ? colours.secondaryText : colours.text;
  const textColour = fill ? getTextColourOn(fill) : plainColour;
  const labelParts = [formatDate(date, 'full'), date === today && todayLabel, description];

  return (
    <Touchable
      ref={ref}
      aria-label={labelParts.filter(Boolean).join(', ')}
      isCurrent={isCursor}
      // In a browser the grid is one tab stop, and the arrow keys move within it.
      tabIndex={isCursor || Platform.OS !== 'web' ? 0 : -1}
      onPress={() => onPress(date)}
      style={[styles.cell, isCursor && styles.cursor]}
    >
      <View style={[styles.face, { backgroundColor: fill ?? (icon && colours.track) }]}>
        <Text variant="label" maxFontSizeMultiplier={1.5} style={{ color: textColour }}>
          {getDayOfMonth(date)}
        </Text>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={12} tone="accent" />
          </View>
        )}
        {date === today && <View style={[styles.todayMarker, { backgroundColor: textColour }]} />}
      </View>
    </Touchable>
  );
});

export function BlankCell(): ReactNode {
  return <View style={useStyles().cell} />;
}

const useStyles = createStylesHook(({ colours }) => ({
  cell: {
    flex: 1,
    height: SIZE.control,
    padding: 1,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  cursor: { borderColor: colours.text },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.chip },
  icon: { position: 'absolute', top: 1, right: 1 },
  todayMarker: { position: 'absolute', bottom: 5, width: 12, height: 2, borderRadius: RADIUS.full },
}));
