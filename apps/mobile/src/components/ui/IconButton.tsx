import type { ReactNode } from 'react';

import { createStylesHook, RADIUS, SIZE } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOutlined,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.border },
}));
