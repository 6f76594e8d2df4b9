import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Button, Column, Dialog, Icon, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/providers';
import { createStylesHook, RADIUS, SPACE, useTheme } from '@/theme';

import { Confetti } from './Confetti';

const MEDAL_ANIMATION = {
  animationName: css.keyframes({
    from: { transform: [{ scale: 0.3 }, { rotate: '-24deg' }] },
    '60%': { transform: [{ scale: 1.1 }, { rotate: '4deg' }] },
    to: { transform: [{ scale: 1 }, { rotate: '0deg' }] },
  }),
  animationDuration: 600,
  animationTimingFunction: 'ease-out',
} as const;

export function MilestoneOverlay(): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const { feedback } = useStores();
  const milestone = useStore(feedback.state, (state) => state.milestone);
  const { isShort } = useLayout();
  const isAnimated = !useReducedMotion();

  if (milestone === null) {
    return null;
  }
  const title = t('milestone.title', { days: milestone });

  return (
    <Dialog
      title={title}
      isWide
      onClose={feedback.dismissMilestone}
      backdrop={isAnimated && <Confetti />}
      header={
        <Column gap="md" isCentred style={isShort && styles.sideBySide}>
          <Animated.View aria-hidden style={[styles.medal, isAnimated && MEDAL_ANIMATION]}>
            <Icon name="streak" size={28} colour={colours.accent.onFill} />
            <Text variant="statistic" allowFontScaling={false} style={styles.number}>
              {milestone}
            </Text>
          </Animated.View>
          <Column gap="md" isFlexible={isShort}>
            <Text variant="title" headingLevel={2} isCentred>
              {title}
            </Text>
            <Text variant="input" tone="secondary" isCentred>
              {t(`milestone.messages.${milestone}`)}
            </Text>
          </Column>
        </Column>
      }
    >
      <Button label={t('milestone.continue')} onPress={feedback.dismissMilestone} />
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  sideBySide: { flexDirection: 'row' },
  medal: {
    width: 164,
    height: 164,
    marginVertical: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 12,
    borderColor: colours.accent.border,
    backgroundColor: colours.accent.fill,
  },
  number: { fontSize: 52, lineHeight: 62, color: colours.accent.onFill },
}));
