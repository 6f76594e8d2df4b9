import { toWholeMinutes } from '@upbow/shared/practice';
import { isInReview } from '@upbow/shared/timer';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColourDot, Icon, Text, Touchable } from '@/components/ui';
import { useActiveTimer } from '@/hooks/useActiveTimer';
import { useElapsedSeconds } from '@/hooks/useElapsedSeconds';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useFormatters } from '@/providers';
import { createStylesHook, RADIUS, SHADOW, SIZE, SPACE } from '@/theme';

import { formatClock } from './format-clock';

/** The pill floats over the content, so it stays on one line. */
const MAX_FONT_SCALE = 1.4;

/** Shows the active timer on other screens, and leads back to it. */
export function TimerPill(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAreaName } = useFormatters();
  const timer = useActiveTimer();
  const elapsedSeconds = useElapsedSeconds(timer);
  const areas = usePracticeData((data) => data.areas);

  if (!timer) {
    return null;
  }
  const area = areas.byId.get(timer.areaId);
  const pausedStatus = t(isInReview(timer) ? 'timer.status.review' : 'timer.status.paused');
  const status = timer.state === 'running' ? formatAreaName(area) : pausedStatus;
  const clock = formatClock(elapsedSeconds);

  return (
    <Touchable
      aria-label={t('timer.pill', { status, minutes: toWholeMinutes(elapsedSeconds) })}
      onPress={() => router.navigate('/timer')}
      style={styles.pill}
    >
      <ColourDot colour={area?.colour} />
      <Text
        variant="label"
        tone="onInverse"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {status}
      </Text>
      <Text
        variant="heading"
        tone="onInverse"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.clock}
      >
        {clock.minutes + clock.seconds}
      </Text>
      <Icon name="forward" size={16} tone="onInverse" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  pill: {
    maxWidth: '100%',
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colours.inverse,
    boxShadow: SHADOW.floating,
  },
  clock: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
