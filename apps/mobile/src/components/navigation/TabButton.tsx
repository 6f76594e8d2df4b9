import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { createStylesHook, RADIUS, SPACE } from '@/theme';

import type { Tab } from './tabs';

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  isInRail: boolean;
  onSelect: (tab: Tab) => void;
}

export function TabButton({ tab, isSelected, isInRail, onSelect }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'secondary';

  return (
    <Touchable
      isCurrent={isSelected}
      onPress={() => onSelect(tab)}
      style={[styles.button, isInRail ? styles.inRail : styles.inBar]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={tab.name} size={22} tone={tone} />
      </View>
      <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {t(`tabs.${tab.name}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  button: {
    minHeight: 57,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  inBar: { flex: 1 },
  inRail: { width: 80 },
  indicator: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.card },
  selectedIndicator: { backgroundColor: colours.accent.tint },
}));
