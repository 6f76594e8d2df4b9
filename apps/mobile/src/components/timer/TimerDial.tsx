import {
  findPracticeDay,
  getGoalFraction,
  sumAreaSeconds,
  toWholeMinutes,
} from '@upbow/shared/practice';
import { type ActiveTimer, getCurrentAreaSeconds } from '@upbow/shared/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColourDot, Column, Ring, Row, Text } from '@/components/ui';
import { useElapsedSeconds } from '@/hooks/useElapsedSeconds';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/providers';
import { createStylesHook, RADIUS, SPACE, useTheme } from '@/theme';

import { formatClock } from './format-clock';

interface TimerDialProps {
  timer: ActiveTimer | null;
  areaId: string;
  size: number;
}

/** The only part of the timer screen that renders each second. The outer ring is the area's goal. */
export function TimerDial({ timer, areaId, size }: TimerDialProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const { formatGoalProgress } = useFormatters();
  const today = useToday();
  const elapsedSeconds = useElapsedSeconds(timer);
  const data = usePracticeData((allData) => allData);

  const area = data.areas.byId.get(areaId);
  const goalMinutes = area?.dailyGoalMinutes ?? 0;
  const areaSeconds = timer
    ? getCurrentAreaSeconds(data, timer, elapsedSeconds)
    : sumAreaSeconds(data.areas, areaId, findPracticeDay(data.history, today)?.sessions ?? []);
  const goalFraction = getGoalFraction(areaSeconds, goalMinutes);
  const isGoalMet = goalMinutes > 0 && goalFraction === 1;
  const status = t(`timer.status.${timer?.state ?? 'ready'}`);
  const elapsedText = t('timer.elapsed', { status, count: toWholeMinutes(elapsedSeconds) });
  const progress = formatGoalProgress(areaSeconds, goalMinutes);
  const isToday = (timer?.localDate ?? today) === today;
  const pendingText = isToday ? t('timer.todayProgress', { progress }) : progress;
  const progressText = isGoalMet ? t('timer.goalMet', { progress }) : pendingText;
  const clock = formatClock(elapsedSeconds);
  const fontSize = Math.round((size * 1.32) / (clock.minutes + clock.seconds).length);
  const digitStyle = [styles.digits, { fontSize, lineHeight: fontSize * 1.25 }];

  return (
    <Column accessible role="timer" aria-label={`${elapsedText}, ${progressText}`} isCentred>
      <Ring
        size={size}
        thickness={12}
        progress={goalFraction}
        colour={area?.colour ?? colours.accent.fill}
        trackColour={colours.border}
      >
        <Ring
          size={size - 36}
          thickness={3}
          progress={(elapsedSeconds % 60) / 60}
          colour={colours.fieldBorder}
        >
          <Column aria-hidden isCentred>
            <Row gap="sm" style={styles.status}>
              <ColourDot colour={timer?.state === 'running' ? colours.success.fill : undefined} />
              <Text variant="overline" tone="onInverse" maxFontSizeMultiplier={1.2}>
                {status}
              </Text>
            </Row>
            <Text variant="statistic" allowFontScaling={false} style={digitStyle}>
              {clock.minutes}
              <Text
                variant="statistic"
                tone="secondary"
                allowFontScaling={false}
                style={digitStyle}
              >
                {clock.seconds}
              </Text>
            </Text>
            <Text
              variant="label"
              tone={isGoalMet ? 'success' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {progressText}
            </Text>
          </Column>
        </Ring>
      </Ring>
    </Column>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  status: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colours.inverse,
  },
  digits: { fontVariant: ['tabular-nums'] },
}));
