import { useEffect, useEffectEvent, useRef } from 'react';

import type { KeyboardShortcuts, ShortcutOptions } from './keyboard-shortcuts';

/** These act on release, as buttons and dialogs do, so that one press never acts twice. */
const RELEASE_KEYS = [' ', 'Escape'];

/** Returns whether the focused element has its own use for the key. */
function isKeyReserved({ key, target }: KeyboardEvent, isFocusFromPointer: boolean): boolean {
  if (!(target instanceof Element) || key === 'Escape') {
    return false;
  }
  const activatesControl = key === ' ' && !isFocusFromPointer && target.matches('[tabindex="0"]');
  return activatesControl || target.matches('input, textarea');
}

function isPlainKeyPress(event: KeyboardEvent): boolean {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  return !hasModifier && !event.isComposing && !event.defaultPrevented;
}

export function useKeyboardShortcuts(
  shortcuts: KeyboardShortcuts,
  { isEnabled = true, scopeRef }: ShortcutOptions = {},
): void {
  const isFocusFromPointerRef = useRef(false);
  const heldKeyRef = useRef<string | null>(null);

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const runShortcut = shortcuts[event.key];
    const isBehindDialog = !scopeRef && document.querySelector('[aria-modal="true"]') !== null;
    if (event.key === 'Tab') {
      isFocusFromPointerRef.current = false;
    }
    const isReserved = isKeyReserved(event, isFocusFromPointerRef.current);
    if (!runShortcut || isBehindDialog || isReserved || !isPlainKeyPress(event)) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    if (RELEASE_KEYS.includes(event.key)) {
      heldKeyRef.current = event.key;
    } else {
      runShortcut();
    }
  });

  const handleKeyUp = useEffectEvent(({ key }: KeyboardEvent) => {
    if (key === heldKeyRef.current) {
      heldKeyRef.current = null;
      shortcuts[key]?.();
    }
  });

  useEffect(() => {
    // In a browser, a view's ref is its DOM element.
    const scope = scopeRef ? scopeRef.current : document.documentElement;
    if (!isEnabled || !(scope instanceof HTMLElement)) {
      return undefined;
    }
    const controller = new AbortController();
    const bubbling = { signal: controller.signal };
    const capturing = { ...bubbling, capture: true };
    // react-native-web's buttons and inputs keep Space and Escape from bubbling.
    scope.addEventListener(
      'keydown',
      (event) => RELEASE_KEYS.includes(event.key) && handleKeyDown(event),
      capturing,
    );
    scope.addEventListener('keydown', (event) => handleKeyDown(event), bubbling);
    scope.addEventListener('keyup', (event) => handleKeyUp(event), capturing);
    scope.addEventListener('pointerdown', () => (isFocusFromPointerRef.current = true), capturing);
    return () => controller.abort();
  }, [isEnabled, scopeRef]);
}
