import type { PressOptions } from './press-props';

const ARROW_KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Moves only the focus, because selecting an option can close its dialog or split a timed session. */
function focusAdjacentRadio(event: KeyboardEvent): void {
  const step = ARROW_KEY_STEPS[event.key];
  const group = event.target instanceof Element && event.target.closest('[role="radiogroup"]');
  if (step && group && !event.altKey && !event.metaKey) {
    event.preventDefault();
    const radios = Array.from(group.querySelectorAll<HTMLElement>('[role="radio"]'));
    const index = radios.findIndex((radio) => radio === event.target);
    radios.at((index + step) % radios.length)?.focus();
  }
}

export function getPlatformPressProps({ role, isCurrent, onPress }: PressOptions): object {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === ' ') {
      event.preventDefault();
      onPress();
    } else {
      focusAdjacentRadio(event);
    }
  }

  return {
    // react-native-web would wait 50 ms before it shows a press.
    delayPressIn: 0,
    // It activates only the button role with the space bar, and ignores the arrow keys.
    ...(role !== 'button' && { onKeyDown: handleKeyDown }),
    ...(isCurrent && { 'aria-current': true }),
  };
}
