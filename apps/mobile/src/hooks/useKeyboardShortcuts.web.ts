import { useEffect, useEffectEvent } from 'react';

import type { KeyboardShortcuts, ShortcutOptions } from './keyboard-shortcuts';

/** Returns whether the focused element has its own use for the key. */
function isKeyReserved({ key, target }: KeyboardEvent): boolean {
  if (!(target instanceof Element) || key === 'Escape') {
    return false;
  }
  return target.matches(key === ' ' ? 'input, textarea, [tabindex="0"]' : 'input, textarea');
}

function isPlainKeyPress(event: KeyboardEvent): boolean {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  return !hasModifier && !event.isComposing && !event.defaultPrevented;
}

export function useKeyboardShortcuts(
  shortcuts: KeyboardShortcuts,
  { isEnabled = true, scopeRef }: ShortcutOptions = {},
): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const runShortcut = shortcuts[event.key];
    const isBehindDialog = !scopeRef && document.querySelector('[aria-modal="true"]') !== null;
    if (runShortcut && !isBehindDialog && isPlainKeyPress(event) && !isKeyReserved(event)) {
      event.preventDefault();
      runShortcut();
    }
  });

  useEffect(() => {
    // In a browser, a view's ref is its DOM element.
    const scope = scopeRef ? scopeRef.current : document.documentElement;
    if (!isEnabled || !(scope instanceof HTMLElement)) {
      return undefined;
    }
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    scope.addEventListener('keydown', listener);
    return () => scope.removeEventListener('keydown', listener);
  }, [isEnabled, scopeRef]);
}
