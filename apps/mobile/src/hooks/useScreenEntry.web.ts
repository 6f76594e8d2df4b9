import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** False for the body, and for an element that is detached or on a hidden screen. */
function isDisplayed(element: unknown): element is HTMLElement {
  return element instanceof HTMLElement && element.offsetParent !== null;
}

function ignoreRepeatedClick(event: MouseEvent): void {
  if (event.detail > 1) {
    event.preventDefault();
    event.stopPropagation();
  }
}

/**
 * A browser swaps screens at once. When this screen appears, the keyboard focus returns to where it
 * was, or starts at the header, and the rest of a double click on the previous screen is ignored.
 */
export function useScreenEntry(headerRef: RefObject<View | null>): void {
  const isFocused = useIsFocused();
  const lastFocusRef = useRef<EventTarget | null>(null);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const candidates: unknown[] = [document.activeElement, lastFocusRef.current, headerRef.current];
    candidates.find(isDisplayed)?.focus({ preventScroll: true });

    const controller = new AbortController();
    const { signal } = controller;
    document.addEventListener('focusin', ({ target }) => (lastFocusRef.current = target), {
      signal,
    });
    document.addEventListener('click', ignoreRepeatedClick, { capture: true, once: true, signal });
    return () => controller.abort();
  }, [headerRef, isFocused]);
}
