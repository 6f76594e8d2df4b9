import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { TextVariant } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  value: string;
  /** A pager moves through periods with arrows instead of minus and plus. */
  kind?: 'number' | 'pager';
  textVariant?: TextVariant;
  decreaseLabel: string;
  increaseLabel: string;
  canDecrease?: boolean;
  canIncrease?: boolean;
  onStep: (step: 1 | -1) => void;
}

export function Stepper(props: StepperProps): ReactNode {
  const { value, kind = 'number', canDecrease = true, canIncrease = true, onStep } = props;
  const isPager = kind === 'pager';
  const hasPendingStepRef = useRef(false);

  // `aria-live` on a Text has no effect on a phone.
  useEffect(() => {
    if (hasPendingStepRef.current) {
      hasPendingStepRef.current = false;
      AccessibilityInfo.announceForAccessibility(value);
    }
  }, [value]);

  function applyStep(step: 1 | -1): void {
    hasPendingStepRef.current = true;
    onStep(step);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon={isPager ? 'back' : 'subtract'}
        label={props.decreaseLabel}
        isOutlined={!isPager}
        isDisabled={!canDecrease}
        onPress={() => applyStep(-1)}
      />
      <Column isFlexible>
        <Text
          aria-live="polite"
          variant={props.textVariant ?? (isPager ? 'heading' : 'title')}
          maxFontSizeMultiplier={1.5}
          isCentred
        >
          {value}
        </Text>
      </Column>
      <IconButton
        icon={isPager ? 'forward' : 'add'}
        label={props.increaseLabel}
        isOutlined={!isPager}
        isDisabled={!canIncrease}
        onPress={() => applyStep(1)}
      />
    </Row>
  );
}
